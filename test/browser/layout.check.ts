import fs from 'node:fs';
import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';

import {club} from '../../dev/demo/club';
import {inventMatches, startMatch} from '../../dev/demo/matches';
import {play, toScore} from '../support/play';
import {SIZES} from './support/chromium';
import {expect, test} from './support/fixtures';
import {layoutFaults, scaleText} from './support/layoutFaults';

const LARGE_TEXT = 1.5;
const NAME_FIELDS = ['name', 'teamName', 'opponent'];
const {SCREENSHOTS} = process.env;

const live = play(startMatch(), toScore(15, 20));
const longNamed = JSON.parse(
  JSON.stringify({club, matches: [live, ...inventMatches(5)]}),
  (key, value) =>
    NAME_FIELDS.includes(key)
      ? `${value}~`.padEnd(40, ' Wolfeschlegelstein')
      : value,
);

for (const file of fs.readdirSync(path.join(__dirname, 'tours'))) {
  const area = path.basename(file, '.ts');

  test(`${area}: every screen is accessible and fits five sizes, long names and large text`, async ({
    coach,
    page,
  }) => {
    await coach.open(longNamed);

    async function look(screen: string) {
      for (const [size, viewport] of Object.entries(SIZES).reverse()) {
        await page.setViewportSize(viewport);
        // An open sheet slides in again when the window turns.
        await page.waitForTimeout(200);
        for (const scale of [LARGE_TEXT, 1]) {
          const faults = async () => {
            await page.evaluate(() => new Promise(requestAnimationFrame));
            await page.evaluate(scaleText, scale);
            return page.evaluate(layoutFaults);
          };
          const message = `${screen}, ${size}, text ×${scale}`;
          await expect
            .configure({soft: true})
            .poll(faults, {message, timeout: 3000})
            .toEqual([]);
          if (SCREENSHOTS) {
            await page.waitForTimeout(250);
            await page.screenshot({
              path: `${SCREENSHOTS}/${size}-${scale}/${area}-${screen}.png`,
            });
          }
        }
      }
      const {violations} = await new AxeBuilder({page})
        .setLegacyMode()
        .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
        .analyze();
      expect
        .soft(
          violations.map(({id, nodes}) => `${id}: ${nodes[0].html}`),
          screen,
        )
        .toEqual([]);
    }

    await require(`./tours/${file}`).tour(coach, look);
  });
}
