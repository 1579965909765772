import {readFile} from 'node:fs/promises';

import {centreOf} from './support/Coach';
import {expect, test} from './support/fixtures';
import {clubOfSize, LineupScreen} from './support/LineupScreen';

test('check 3: Save is blocked while a zone is empty, and names it @tablet', async ({
  coach,
}) => {
  const editor = new LineupScreen(coach);
  await editor.open('New lineup');
  await expect(coach.field('Lineup name')).toHaveValue('Lineup 3');
  await coach.tap('Fill 4-2');
  await editor.expectText('4-2 · setter starts in 1');
  await editor.drag(editor.zone(5), coach.control(/^1 Ivy/));
  await editor.expectCourt([3, 2, 12, 11, NaN, 14]);
  await coach.tap('Save');
  await editor.expectText('Zone 5 is empty. Fill all six to save.');

  await coach.tap(
    /^7 Ana/,
    /^Zone 5/,
    /^Zone 1/,
    /^Zone 2/,
    'Rotate',
    'Rotate',
    'Undo',
  );
  await editor.expectCourt([3, 12, 11, 7, 14, 2]);
  await editor.expectText('Setters are not opposite');
  await coach.tap('Back row (6-2)', 'Lead setter 11 Sam');
  await coach.field('Lineup name').fill(' ');
  await coach.tap('Six rotations', 'Save');
  await editor.expectText(/^Enter a name/);
  await coach.field('Lineup name').fill('Cup');
  await coach.tap('Save');
  await expect(coach.control(/^Cup, 6-2 · setter starts in 3/)).toBeVisible();
});

test('check 10: a libero dragged to zone 3 springs back with a notice @tablet', async ({
  coach,
  page,
}) => {
  const editor = new LineupScreen(coach);
  await editor.open(/^First six/);
  const zoneThree = await editor.zone(3).boundingBox();
  await editor.drag(coach.control(/^1 Ivy/), editor.zone(3));
  await editor.expectText('A libero cannot stand in zone 2, 3 or 4.');
  await expect(page.getByTestId('lifted-tile')).toHaveCount(0);
  await editor.expectCourt([3, 7, 12, 9, 4, 15]);
  expect(await editor.zone(3).boundingBox()).toEqual(zoneThree);

  await editor.drag(coach.control(/^1 Ivy/), editor.zone(1));
  await editor.expectText('Libero needs a partner');
  await coach.tap('Rotate back');
  await editor.expectText('A libero cannot stand');
  await coach.tap('11 Sam in the front row', 'Rotate back');
  await editor.expectCourt([15, 11, 7, 12, 9, 4]);
  await expect(coach.control('Covers 11 Sam')).toBeChecked();
});

test('a bench of 20 scrolls, and a tile follows the finger without a render @tablet', async ({
  coach,
  page,
}) => {
  const editor = new LineupScreen(coach);
  const renders = await editor.countRenders();
  await editor.open('New lineup', clubOfSize(20));
  const last = coach.control(/^26 Extra/);
  const {y} = await centreOf(coach.control(/^1 Ivy/));
  const edge = (await centreOf(editor.zone(1))).x + 70;
  for (let swipe = 0; swipe < 4 && (await centreOf(last)).x > edge; swipe++) {
    await editor.drag({x: 370, y}, {x: 20, y: y - 15});
  }
  await expect(last).toBeInViewport({ratio: 0.9});

  await editor.drag(last, editor.zone(4), async () => {
    await expect(page.getByTestId('target-4')).toHaveCSS('opacity', '1');
    const before = await renders();
    const finger = await centreOf(editor.zone(2));
    await coach.touch('touchMove', await centreOf(editor.zone(6)));
    await coach.touch('touchMove', finger);
    await expect(page.getByTestId('target-2')).toHaveCSS('opacity', '1');
    await expect(page.getByTestId('target-4')).toHaveCSS('opacity', '0');
    expect((await centreOf(page.getByTestId('lifted-tile'))).x).toBeCloseTo(
      finger.x,
      -1,
    );
    expect(before).toBeGreaterThan(0);
    expect(await renders()).toBe(before);
  });
  await editor.drag(coach.control(/^25 Extra/), editor.zone(5));
  await coach.tap('Fill 5-1');
  await editor.drag(editor.zone(2), editor.zone(5));
  await coach.tap(/^Zone 4/, 'To bench');
  await editor.expectCourt([3, 25, 12, NaN, 26, 14]);
});

test('an overlap is named during the drag, and level is legal @tablet', async ({
  coach,
  page,
}) => {
  const editor = new LineupScreen(coach);
  await editor.open(/^First six/);
  await coach.tap('Six rotations', /^Rotation 5/);
  const {x} = await centreOf(editor.zone(4));
  const {y} = await centreOf(editor.zone(3));
  await editor.drag(editor.zone(3), {x: x - 30, y}, async () => {
    await editor.expectText(
      '3 Mia (zone 3) must not be left of 7 Ana (zone 4).',
    );
    expect((await page.getByTestId('limits').boundingBox()).x).toBeCloseTo(
      x,
      0,
    );
  });
  await coach.tap('Six rotations', /^Rotation 5.*Fix overlap/);
  await editor.drag(editor.zone(3), {x: x - 4, y});
  await editor.expectText('Your formation is legal.');
  await coach.tap('Move left');
  await editor.expectText('must not be left of');

  await coach.tap('Use the suggestion', '7 Ana passes');
  await expect(coach.control(/^Zone.*passes$/)).toHaveCount(2);
  await coach.tap('Back');
  await editor.expectText('Leave without saving?');
});

test('the six rotations are shared as a picture @tablet', async ({
  coach,
  page,
}) => {
  await new LineupScreen(coach).open(/^First six/);
  const pictures = [];
  for (const view of ['Six rotations', 'Serving']) {
    const shared = page.waitForEvent('download');
    await coach.tap(view, 'Share');
    pictures.push(await readFile(await (await shared).path()));
  }
  for (const png of pictures) {
    expect(png.toString('ascii', 1, 4)).toBe('PNG');
    expect(png.readUInt32BE(16)).toBe(1800);
  }
  expect(pictures[0].equals(pictures[1])).toBe(false);
});
