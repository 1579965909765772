import type {Coach} from '../support/Coach';

/** Rotation tactics, a rotation's page, the lineups' records and the start advice. */
export async function tour(
  coach: Coach,
  look: (name: string) => Promise<void>,
) {
  async function lookAt(title: string | RegExp, name: string) {
    await coach.page
      .getByRole('heading', {name: title, exact: true})
      .evaluate(heading => heading.scrollIntoView({block: 'center'}));
    await look(name);
  }

  async function choose(chip: RegExp, option: string | RegExp, name?: string) {
    await coach.tap(chip);
    const choice = coach.control(option, coach.sheet).first();
    await choice.tap({trial: true});
    if (name) {
      await look(name);
    }
    await choice.tap();
  }

  await coach.tap(/^Harbour.*players/, 'Rotation tactics');
  await lookAt('Findings', 'tactics');
  await coach.tap('Explain: The six rotations');
  await lookAt('The six rotations', 'tactics-explained');
  await lookAt('Where to start', 'tactics-decisions');

  await coach.tap(/^Setter in 4:/);
  await lookAt('Against the whole team', 'rotation');
  await lookAt('Across matches', 'rotation-trend');
  await choose(/^Match:/, /Old Mill/, 'rotation-matches');
  await coach.tap('Back');

  await choose(/^Matches:/, 'Between dates', 'tactics-periods');
  await choose(/^Opponent:/, /^Old Mill/, 'tactics-opponents');
  await lookAt('The lead, rally by rally', 'tactics-lead');
  await choose(/^Lineup:/, /^Two setters/);
  await lookAt('No rallies here', 'tactics-nothing');

  await coach.tap('Compare lineups');
  await lookAt(/^Overall|has no finished match/, 'lineup-comparison');
  await coach.tap('Back', 'Back', 'Lineups', /^First six/, 'Record');
  await lookAt('Record by rotation', 'lineup-record-by-rotation');
  await coach.tap('Back', 'Back', 'Back', 'New match', 'Where to start');
  await coach
    .control(/^Start with/)
    .last()
    .scrollIntoViewIfNeeded();
  await look('start-advice');
  await coach.tap('Back');
}
