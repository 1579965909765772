import type {Coach} from '../support/Coach';

export async function tour(
  coach: Coach,
  look: (name: string) => Promise<void>,
) {
  async function visit(name: string, ...taps: (string | RegExp)[]) {
    await coach.tap(...taps);
    await look(name);
  }

  await visit('live', 'Resume', 'Point them');
  await visit('live-tagging', /^Zone 5/, 'Pass 3', 'Set', /^Zone 4/);
  await visit('tag-sheet', 'Tag…');
  await coach.tapInSheet('Attack', 'Success');
  await visit('conflict', 'Point them');
  await visit('live-undone', /^The tag/, 'Undo');
  await visit('substitution', 'Redo', 'Substitution');
  await coach.tapInSheet(/^Zone 4/, /^17 Rae/);
  await visit('timeout', 'Timeout');
  await visit('live-formation', 'Their timeout', 'Receive formation');
  await visit('live-menu', 'Close', 'More');
  await visit('libero', 'Libero');
  await visit('libero-plan', 'Change the plan for this set');
  await visit('set-rotation', 'Close', 'More', 'Set rotation and serve');

  await visit('rally-log', 'Close', 'Rally log');
  await coach
    .control(/Point to us.* kill/)
    .first()
    .tap();
  await look('rally');
  await visit('edit-review', 'Delete rally');
  await coach.tap('Cancel', 'Close', 'Back');

  const pointUs = coach.control('Point us');
  while (await pointUs.isEnabled()) {
    await pointUs.tap({force: true});
  }
  await coach.control('Next set').tap({trial: true});
  await look('set-summary');
  await visit('next-set', 'Change lineup');
  await visit('set-start', 'Start set', 'Rally log', /Starting lineup/);
  await coach.tap('Back', 'Back', 'Back');
}
