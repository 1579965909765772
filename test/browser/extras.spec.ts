import {startMatch} from '../../dev/demo/matches';
import {play} from '../support/play';
import {download} from './support/files';
import {expect, test} from './support/fixtures';

const MAPLE_FLOOR = '[style*="gradient"][style*="rgb(92, 58, 23)"]';

test('both extras unlock, and stay unlocked offline', async ({coach}) => {
  await coach.open({matches: [play(startMatch(), 'ut')]});
  await coach.tap(/^Northside/, 'Export CSV', /^Buy/);
  await expect(coach.sheet).toContainText('Unlocked');
  await coach.tap('Close', 'Back', 'Settings', /^Buy.*Court colours/, 'Maple');
  await coach.tap('Back', 'Resume');
  await expect(coach.page.locator(MAPLE_FLOOR).first()).toBeVisible();

  await coach.page.goto('/?billing=offline');
  await coach.tap('Settings', 'Restore purchases');
  await expect(coach.text('needs a connection')).toBeVisible();
  await expect(coach.control('Maple')).toBeChecked();
  await coach.tap('Back', /^Northside/);
  const {name, text} = await download(coach, 'Export CSV');
  expect(name).toBe('2026-12-12 Northside.csv');
  expect(text).toContain('3,"Mia","Setter"');
});

test('nothing unlocks when cancelled, and nothing is sold without a store', async ({
  coach,
}) => {
  await coach.page.goto('/?billing=cancelled');
  await coach.tap('Settings', /^Buy.*Court colours/);
  await expect(coach.text('The purchase was cancelled.')).toBeVisible();
  await expect(coach.control('Maple')).toHaveCount(0);

  await coach.page.goto('/?billing=none');
  await coach.tap('Settings');
  await expect(coach.text('The store is unavailable')).toBeVisible();
  await expect(coach.control(/^Buy|^Restore/)).toHaveCount(0);
});
