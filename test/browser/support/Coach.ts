import type {CDPSession, Locator, Page} from '@playwright/test';

import {seededDatabase, type Seed} from '../../support/seed';
import {writeRows} from './rows';

type Name = string | RegExp;
export type Point = {x: number; y: number};

export async function centreOf(target: Locator | Point) {
  if ('x' in target) {
    return target;
  }
  const {x, y, width, height} = (await target.boundingBox())!;
  return {x: x + width / 2, y: y + height / 2};
}

/** Uses the app as a person would: by touch, and by the names on its controls. */
export class Coach {
  constructor(
    readonly page: Page,
    readonly devtools: CDPSession,
  ) {}

  /** Opens the app on the given data, or empty. */
  async open(seed?: Seed) {
    if (seed) {
      await writeRows(this.page, (await seededDatabase(seed)).rows);
    }
    await this.page.goto('/');
  }

  get sheet() {
    return this.page.getByRole('dialog');
  }

  /** A button, option or tab. A string is its whole name. */
  control(name: Name, within: Page | Locator = this.page) {
    return (['button', 'radio', 'checkbox', 'tab'] as const)
      .map(role => within.getByRole(role, {name, exact: true}))
      .reduce((either, next) => either.or(next));
  }

  /** Text on the top screen. Screens below it stay in the page, hidden. */
  text(text: Name) {
    return this.page.getByText(text).filter({visible: true});
  }

  field(label: string) {
    return this.page.getByRole('textbox', {name: label, exact: true});
  }

  async tap(...names: Name[]) {
    for (const name of names) {
      await this.control(name).tap();
    }
  }

  async tapInSheet(...names: Name[]) {
    for (const name of names) {
      await this.control(name, this.sheet).tap();
    }
  }

  touch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    ...touchPoints: Point[]
  ) {
    return this.devtools.send('Input.dispatchTouchEvent', {type, touchPoints});
  }

  /** `whileHeld` runs with the finger over the target, before it lifts. */
  async drag(
    source: Locator | Point,
    target: Locator | Point,
    {steps = 8, holdMs = 0, whileHeld = async () => {}} = {},
  ) {
    const from = await centreOf(source);
    const to = await centreOf(target);
    await this.touch('touchStart', from);
    await this.page.waitForTimeout(holdMs);
    for (let step = 1; step <= steps; step++) {
      await this.touch('touchMove', {
        x: from.x + ((to.x - from.x) * step) / steps,
        y: from.y + ((to.y - from.y) * step) / steps,
      });
    }
    await whileHeld();
    await this.touch('touchEnd');
  }
}
