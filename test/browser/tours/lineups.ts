import type {Coach} from '../support/Coach';

export async function tour(
  coach: Coach,
  look: (name: string) => Promise<void>,
) {
  await coach.tap('New match');
  await look('match-setup');
  await coach.tap('Change for this match');
  await coach.control('Rotate').scrollIntoViewIfNeeded();
  await look('match-setup-board');

  await coach.tap('Back', /^Harbour.*players/, 'Lineups');
  await look('lineups');
  await coach.tap(/^Options for First six/);
  await look('lineup-options');
  await coach.tapInSheet('Rename');
  await look('lineup-rename');
  await coach.tap('Close', /^Options for First six/, 'Delete');
  await look('lineup-delete');

  await coach.tap('Cancel', 'New lineup', /^1 Ivy/, /^Zone 3/, 'Save');
  await look('lineup-refusals');
  await coach.tap(/^1 Ivy/, /^Zone 6/);
  await coach.control(/^17 Rae.*front row/).scrollIntoViewIfNeeded();
  await look('lineup-libero-partner');
  await coach.tap('Six rotations');
  await look('lineup-incomplete');

  await coach.tap('Back', 'Discard changes', /^First six/, /^Zone 4/);
  await look('lineup-court');
  await coach.tap(
    'Plan a substitution',
    /^9 Kim.*goes off/,
    /^11 Sam.*comes on/,
  );
  await look('lineup-substitution');
  await coach.tap('Done');
  await coach.control('Plan a substitution').scrollIntoViewIfNeeded();
  await look('lineup-plans');
  await coach.tap('Six rotations');
  await look('lineup-receiving');
  await coach.tap('Serving');
  await look('lineup-serving');
  await coach.tap(/^Rotation 4/, /^Zone 3/, 'Move left', 'Move left');
  await look('lineup-formation');
  await coach.tap('Record');
  await coach.control('Rotation tactics').waitFor();
  await look('lineup-record');
  await coach.tap('Back', 'Discard changes', 'Back', 'Back');
}
