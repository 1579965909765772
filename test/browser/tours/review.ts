import type {Coach} from '../support/Coach';
import {download, pickFile} from '../support/files';

/** History, the report, Compare, a player's page and Settings. */
export async function tour(
  coach: Coach,
  look: (name: string) => Promise<void>,
) {
  async function lookOnce(text: string | RegExp, name: string) {
    await coach.text(text).first().scrollIntoViewIfNeeded();
    await look(name);
  }

  await coach.tap('History');
  await coach
    .control(/^Delete the match/)
    .first()
    .waitFor();
  await look('history');
  await coach.tap(/All teams/);
  await coach.sheet.waitFor();
  await look('history-teams');
  await coach.tapInSheet(/^Harbour/);
  await coach.tap(/All results/);
  await coach.tapInSheet('Abandoned');
  await lookOnce('No such match', 'history-none');
  await coach.tap('Show all matches', /^Delete the match against Old Mill/);
  await lookOnce('Delete this match?', 'history-delete');
  await coach.tapInSheet('Cancel');

  await coach.tap(/ · Live · /);
  await lookOnce('Best of', 'report-live');
  await coach.tap('Back', /^Old Mill/);
  await lookOnce('MVP', 'report');
  await coach.tap('Undo last rally');
  await lookOnce('Undo the last rally?', 'report-undo');
  await coach.tapInSheet('Cancel');
  await coach.tap('Export CSV');
  await lookOnce('A paid extra', 'report-csv-offer');
  await coach.tapInSheet('Close');
  await lookOnce('Success is kills', 'report-players');

  await coach.tap('Back', 'Compare');
  await lookOnce('0 chosen', 'compare-choosing');
  await coach.tap(/^Northside.*11 Dec/, /^Old Mill/, /^Eastgate/, /^Lakeview/);
  await lookOnce(/^D · /, 'compare');
  await lookOnce('Serve errors', 'compare-totals');
  await lookOnce('share one scale', 'compare-charts');

  await coach.tap('Back', 'Back', /^Harbour/, /^Statistics of 4 Lea/);
  await lookOnce('Totals', 'player-page');
  await lookOnce('Old Mill', 'player-page-matches');

  await coach.tap('Back', 'Back', 'Settings');
  await lookOnce('Export backup', 'settings');
  const {text} = await download(coach, 'Export backup');
  await pickFile(coach, 'Import backup', text.slice(0, -9));
  await lookOnce('cut off', 'settings-refused');
  await pickFile(coach, 'Import backup', text);
  await lookOnce('Replace all data?', 'settings-replace');
  await coach.tapInSheet('Cancel');
  await coach.tap('Back');
}
