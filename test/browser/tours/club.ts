import type {Coach} from '../support/Coach';

export async function tour(
  coach: Coach,
  look: (name: string) => Promise<void>,
) {
  await look('home');
  await coach.tap('New team', 'Save');
  await look('new-team');
  await coach.tap('Back', /^Harbour/);
  await look('team');
  await coach.tap('Add player', 'Setter', 'Save');
  await look('new-player');
  await coach.tap('Back');
  await look('unsaved-changes');
  await coach.tap('Discard changes', /^1 Ivy/);
  await look('edit-player');
  await coach.tap('Delete player');
  await look('delete-player');
  await coach.tap('Cancel', 'Back', 'Back');
}
