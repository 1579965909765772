import {expect} from '@playwright/test';

import type {MatchRecord} from 'volleyball/match/record';

import {centreOf, type Coach} from './Coach';

/** What a coach reads off the live screen, and blind taps on its fixed keys. */
export class LiveScreen {
  private readonly places = new Map<string, {x: number; y: number}>();

  constructor(readonly coach: Coach) {}

  async resume(record: MatchRecord, history: MatchRecord[] = []) {
    await this.coach.open({matches: [...history, record]});
    await this.coach.tap('Resume');
  }

  async reload() {
    await this.coach.page.reload();
    await this.coach.tap('Resume');
  }

  zone(zone: number) {
    return this.coach.page.locator(
      `#root [aria-label^="Zone ${zone},"]:visible`,
    );
  }

  /** The shirt numbers on the tiles, in zone order. */
  async numbersOnCourt() {
    const labels = await this.coach.page
      .locator('#root [aria-label^="Zone "]:visible')
      .evaluateAll(tiles => tiles.map(tile => tile.ariaLabel));
    return labels.sort().map(label => parseInt(label.split(', ')[1], 10));
  }

  expectCourt(numbers: number[]) {
    return expect.poll(() => this.numbersOnCourt()).toEqual(numbers);
  }

  async expectScore(us: number, them: number) {
    const scores = `[aria-label="Our score: ${us}"], [aria-label="Their score: ${them}"]`;
    await expect(this.coach.page.locator(scores)).toHaveCount(2);
  }

  /** Found once. After that a tap goes to the same spot, which shows that the key never moves. */
  async placeOf(name: string | RegExp) {
    if (!this.places.has(String(name))) {
      this.places.set(String(name), await centreOf(this.coach.control(name)));
    }
    return this.places.get(String(name));
  }

  async press(name: string | RegExp) {
    const {x, y} = await this.placeOf(name);
    await this.coach.page.touchscreen.tap(x, y);
  }
}
