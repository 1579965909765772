import {startMatch} from '../../dev/demo/matches';
import {seededRandom} from '../../dev/demo/random';
import {play, setOf, toScore} from '../support/play';
import {SIZES} from './support/chromium';
import {expect, test} from './support/fixtures';
import {layoutFaults} from './support/layoutFaults';

test('taps after a set’s last point press nothing', async ({
  coach,
  live,
  page,
}) => {
  await live.resume(play(startMatch(), toScore(0, 24)));
  const undoKey = await live.placeOf('Undo');
  const nextSetButton = await live.placeOf('Timeout');
  await live.press('Point them');
  for (const {x, y} of Array(4).fill([undoKey, nextSetButton]).flat()) {
    await live.press('Point them');
    await page.touchscreen.tap(x, y);
    await page.waitForTimeout(100);
  }
  await expect(coach.text('Set 1 lost 0–25')).toBeVisible();
  await coach.tap('Close', 'Set summary', 'Next set', 'Undo');
  await live.expectScore(0, 24);
});

test('200 taps at full speed, with Undo, lose and double nothing', async ({
  coach,
  live,
}) => {
  await live.resume(startMatch());
  const random = seededRandom(5);
  const keys = {u: 'Point us', t: 'Point them', undo: 'Undo'};
  const places = [];
  let points = '';
  while (places.length < 200) {
    const key = random.chance(points.length / 24)
      ? 'undo'
      : random.pick(['u', 't']);
    points = key === 'undo' ? points.slice(0, -1) : points + key;
    places.push(await live.placeOf(keys[key]));
  }
  // Nothing waits for the page between two touches.
  await Promise.all(
    places.flatMap(place => [
      coach.touch('touchStart', place),
      coach.touch('touchEnd'),
    ]),
  );
  await coach.tap('Set');
  await expect(coach.control('Undo tag')).toBeVisible();

  await live.reload();
  await coach.tap('Undo tag');
  for (; points.length > 0; points = points.slice(0, -1)) {
    const {scoreUs, scoreThem} = setOf(play(startMatch(), points));
    await live.expectScore(scoreUs, scoreThem);
    await live.press('Undo');
  }
  await live.expectScore(0, 0);
});

test('a failed write shows a notice, and the next tap saves everything', async ({
  coach,
  live,
  page,
}) => {
  await live.resume(startMatch());
  const restore = await page.evaluateHandle(() => {
    const {put} = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    return () => (IDBObjectStore.prototype.put = put);
  });
  await coach.tap('Point us');
  await expect(coach.text('Not saved yet')).toBeVisible();
  await restore.evaluate(call => call());
  await coach.tap('Point them');
  await expect(coach.text('Not saved yet')).toHaveCount(0);
  await live.reload();
  await live.expectScore(1, 1);
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`tiles on a side-out, with motion set to ${reducedMotion}`, async ({
    coach,
    live,
    page,
  }) => {
    await page.emulateMedia({reducedMotion});
    await live.resume(startMatch({firstServe: 'them'}));
    const offsets = await live.zone(1).evaluateHandle(zone => {
      const seen = [0];
      const top = node => node.getBoundingClientRect().top;
      new MutationObserver(() =>
        seen.push(top(zone.firstChild) - top(zone)),
      ).observe(zone.firstChild, {attributes: true});
      return seen;
    });
    await coach.tap('Point us');
    await page.waitForTimeout(600);
    const seen = await offsets.jsonValue();
    // Zone 1's new player comes down from zone 2.
    expect(Math.min(...seen) < -10).toBe(reducedMotion !== 'reduce');
    expect(seen.at(-1)).toBe(0);
  });
}

test('the live screen fits every size, and its controls never move', async ({
  coach,
  live,
  page,
}) => {
  const matchPoint = `${toScore(25, 0)}|${toScore(24, 0)}`;
  await live.resume(
    play(startMatch({bestOf: 3, firstServe: 'them'}), matchPoint),
  );
  for (const viewport of Object.values(SIZES)) {
    await page.setViewportSize(viewport);
    await expect(coach.text('Match point')).toBeVisible();
    await expect.poll(() => page.evaluate(layoutFaults)).toEqual([]);
  }

  await coach.tap('Undo');
  const fixed = [
    /^Zone 1/,
    /^Zone 4/,
    'Rally log',
    'Kill',
    'Block error',
    'Point us',
    'Point them',
    /^Undo/,
    'Timeout',
  ];
  const boxes = () =>
    Promise.all(fixed.map(name => coach.control(name).boundingBox()));

  for (const viewport of Object.values(SIZES)) {
    await page.setViewportSize(viewport);
    await coach.tap('Point them');
    const before = await boxes();
    for (const taps of [['Set', /^Zone 4/], ['Kill'], ['Undo', 'Undo']]) {
      await coach.tap(...taps);
      expect(await boxes()).toEqual(before);
    }
    for (const {x, y, width, height} of before) {
      expect(
        Math.min(
          x,
          y,
          viewport.width - x - width,
          viewport.height - y - height,
        ),
      ).toBeGreaterThanOrEqual(0);
    }
  }
});
