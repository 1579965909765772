import {expect, type Locator} from '@playwright/test';
import range from 'lodash/range';

import type {Club} from 'data/schemas/club';

import {club, firstSix, players, shirt} from '../../../dev/demo/club';
import type {Point} from './Coach';
import {LiveScreen} from './LiveScreen';

/** The invented club with its first six, and this many players in all. */
export function clubOfSize(size: number): Club {
  const starts = ({id}) => firstSix.zones.includes(id);
  const squad = [
    ...players.filter(starts),
    ...players.filter(player => !starts(player)),
    ...range(21, 30).map(number => ({
      ...players[1],
      id: shirt(number),
      name: 'Extra',
      number,
    })),
  ];
  return {
    ...club,
    players: squad.slice(0, size),
    lineups: [{...firstSix, libero: null}],
  };
}

/** A lineup's board, whose zones are named as the live court's are. */
export class LineupScreen extends LiveScreen {
  async open(lineup: string | RegExp, seed: Club = club) {
    await this.coach.open({club: seed});
    await this.coach.tap(/^Harbour/, 'Lineups', lineup);
  }

  /** The finger rests before it lifts: after a flick, Chromium spends the next tap on stopping it. */
  drag(from: Locator | Point, to: Locator | Point, check = async () => {}) {
    return this.coach.drag(from, to, {
      whileHeld: async () => {
        await check();
        await this.coach.page.waitForTimeout(100);
      },
    });
  }

  expectText(text: string | RegExp) {
    return expect(this.coach.text(text)).toBeInViewport();
  }

  /** Call before the app opens. React reports each commit to its developer tools' hook. */
  async countRenders() {
    const {page} = this.coach;
    await page.addInitScript(() => {
      window.renders = 0;
      window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot: () => window.renders++,
      };
    });
    return () => page.evaluate<number>(() => window.renders);
  }
}
