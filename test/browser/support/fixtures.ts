import {test as base, expect} from '@playwright/test';

import {Coach} from './Coach';
import {LiveScreen} from './LiveScreen';

/** Every test gets a coach, and fails if the page logs an error. */
export const test = base.extend<{coach: Coach; live: LiveScreen}>({
  live: ({coach}, provide) => provide(new LiveScreen(coach)),
  coach: async ({page, context}, provide) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    await provide(new Coach(page, await context.newCDPSession(page)));
    expect(errors).toEqual([]);
  },
});

export {expect};
