import type {ReactNode} from 'react';

import {ExplainedPanel, Footnote} from 'components/ExplainedPanel';
import {rateCell, Table} from 'components/Table';
import {t} from 'i18n';
import {groupNames} from 'i18n/tactics';
import {PHASE_RATES, type Phase} from 'volleyball/tactics/counts';
import type {LineupComparison} from 'volleyball/tactics/lineups';

export function PhaseTable({
  records,
  grouping,
  phase,
}: LineupComparison & {phase: Phase}): ReactNode {
  const bySetter = grouping === 'setterZone';
  const title = t(`tactics.comparison.byGroup.${grouping}`, {
    phase: t(`tactics.phase.${phase}`),
  });
  return (
    <ExplainedPanel
      title={title}
      terms={bySetter ? [phase, grouping] : [phase]}>
      <Table
        label={title}
        nameWidth={1.1}
        headings={[
          t('tactics.term.rotation.name'),
          ...records.map(({name}) => name),
        ]}
        rows={groupNames(grouping).map(({name}, index) => ({
          key: name,
          cells: [
            name,
            ...records.map(({groups}) =>
              rateCell(PHASE_RATES[phase](groups[index].points)),
            ),
          ],
        }))}
      />
      {!bySetter && <Footnote>{t('tactics.record.numbering')}</Footnote>}
    </ExplainedPanel>
  );
}
