import {previewEdit} from 'volleyball/match/edits';
import {replay} from 'volleyball/match/replay';
import {mvpOf} from 'volleyball/stats/mvp';
import {playerLines} from 'volleyball/stats/playerTotals';
import {rotationTotals} from 'volleyball/stats/pointTotals';
import {turned} from 'volleyball/zones';

import {substitution} from '../support/play';
import {fiveSetMatch} from '../support/fiveSetMatch';
import {expectPlayerTables, expectScoresAndChart} from './support/expectReport';
import {test} from './support/fixtures';
import {Recorder} from './support/Recorder';

test('a five-set match entered by touch ends on the right report', async ({
  coach,
  live,
}) => {
  let record = fiveSetMatch(3, 'endings');
  const at = replay(record).sets[1].eventIndex;
  const start = record.events[at];
  for (const edit of [
    {
      kind: 'replace',
      at,
      event: {
        ...start,
        plan: {...start.plan, zones: turned(start.plan.zones, 2)},
      },
    },
    {kind: 'insert', at: 20, event: {type: 'timeout', side: 'us', note: ''}},
    {kind: 'insert', at: 10, event: substitution(5, 9)},
  ]) {
    record = previewEdit(record, edit).mended;
  }

  await new Recorder(live, record).enterMatch();

  const match = replay(record);
  const {player, score} = mvpOf(match);
  await expectScoresAndChart(
    coach,
    match.sets.map(set => [set.scoreUs, set.scoreThem]),
    rotationTotals(match.rallies),
  );
  await expectPlayerTables(
    coach,
    Object.fromEntries(
      playerLines(match).map(line => [line.player.number, line.totals]),
    ),
    {number: player.number, score},
  );
});
