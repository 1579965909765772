import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {Button} from 'components/Button';
import {ExplainedPanel, Footnote} from 'components/ExplainedPanel';
import {
  averageCell,
  rateCell,
  Table,
  type Cell,
  type TableRow,
} from 'components/Table';
import {t} from 'i18n';
import {PASS_GRADES, type RallyCounts} from 'volleyball/tactics/counts';
import {pointsPerServiceTurn, worstSpell} from 'volleyball/tactics/detail';
import type {Spell} from 'volleyball/tactics/digest';

import type {RotationProps} from './useRotation';

type Column = RallyCounts & {spells: Spell[]};

export function CloserLook({breakdown, group}: RotationProps): ReactNode {
  const navigation = useNavigation();
  const team: Column = {
    ...breakdown.team,
    spells: breakdown.groups.flatMap(({spells}) => spells),
  };
  const hasPasses = team.sideOutByPass.some(({total}) => total > 0);
  const hasFirstBall = team.firstBall.total > 0;
  const worst = worstSpell(group.spells);

  const row = (name: string, cellOf: (column: Column) => Cell): TableRow => ({
    key: name,
    cells: [name, cellOf(group), cellOf(team)],
  });
  const firstBallRow = row(t('tactics.term.firstBall.name'), ({firstBall}) =>
    rateCell(firstBall),
  );
  const passRows = PASS_GRADES.map(grade =>
    row(t(`tactics.rotation.afterPass.grade${grade}`), ({sideOutByPass}) =>
      rateCell(sideOutByPass[grade]),
    ),
  ).reverse();

  return (
    <ExplainedPanel
      title={t('tactics.rotation.closer')}
      terms={['sideOut', 'firstBall', 'passGrade', 'serviceTurn', 'run']}>
      <Table
        label={t('tactics.rotation.closer')}
        nameWidth={2.2}
        headings={[
          t('tactics.measure'),
          t('tactics.rotation.here'),
          t('tactics.team'),
        ]}
        rows={[
          ...(hasFirstBall ? [firstBallRow] : []),
          ...(hasPasses ? passRows : []),
          row(t('tactics.rotation.perTurn'), ({spells}) =>
            averageCell(pointsPerServiceTurn(spells)),
          ),
          row(
            t('tactics.term.run.name'),
            ({spells}) => worstSpell(spells)?.longestRunLost.length ?? 0,
          ),
        ]}
      />
      {!hasFirstBall && (
        <Footnote>
          {t(`tactics.rotation.${hasPasses ? 'needsAttacks' : 'needsPasses'}`)}
        </Footnote>
      )}
      {worst && worst.longestRunLost.length > 1 && (
        <Button
          icon="list"
          label={t('tactics.rotation.seeRun')}
          onPress={() =>
            navigation.navigate('RallyLog', {
              matchId: worst.match.id,
              setNumber: worst.setNumber,
              rallySeq: worst.longestRunLost.firstSeq,
            })
          }
        />
      )}
    </ExplainedPanel>
  );
}
