import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {ExplainedPanel, Footnote} from 'components/ExplainedPanel';
import {Stack} from 'components/Layout';
import {RotationTable} from 'components/RotationTable';
import {ScanStatus} from 'components/ScanStatus';
import {Text} from 'components/Text';
import {useAppSelector} from 'data/hooks/redux';
import {useScopedSets} from 'data/hooks/useScopedSets';
import {selectActiveRoster, selectLineups} from 'data/redux/selectors';
import {t} from 'i18n';
import {dotted} from 'i18n/figures';
import {extentOf} from 'i18n/tactics';
import {setsWonIn} from 'volleyball/tactics/groups';
import {lineupRecord} from 'volleyball/tactics/lineups';
import type {Scope} from 'volleyball/tactics/scope';

interface LineupRecordProps {
  teamId: string;
  lineupId: string;
}

/** How a saved lineup has done in each of its rotations. */
export function LineupRecord({teamId, lineupId}: LineupRecordProps): ReactNode {
  const navigation = useNavigation();
  const lineups = useAppSelector(state => selectLineups(state, teamId));
  const roster = useAppSelector(state => selectActiveRoster(state, teamId));
  const lineup = lineups.find(({id}) => id === lineupId);
  const scope = useMemo(
    (): Scope => ({teamId, lineupId, period: {kind: 'all'}}),
    [teamId, lineupId],
  );
  const {sets, scan} = useScopedSets(scope);
  const record = useMemo(
    () => sets?.[0] && lineup && lineupRecord(sets, lineup, roster),
    [sets, lineup, roster],
  );

  if (!record) {
    return (
      <Stack gap="md">
        <ScanStatus scan={scan} />
        {sets && (
          <EmptyState
            icon="chart-column"
            title={t('tactics.record.none')}
            message={t('tactics.record.noneHint')}
          />
        )}
      </Stack>
    );
  }

  const {us: won, them: lost} = setsWonIn(record);
  const {matches, rallies} = extentOf(record);
  return (
    <Stack gap="md">
      <ScanStatus scan={scan} />
      <ExplainedPanel
        title={t('tactics.record.title')}
        terms={['sideOut', 'breakPoint', 'points', 'court']}>
        <Stack gap="none">
          <Text variant="label">{t('tactics.record.sets', {won, lost})}</Text>
          <Footnote>{dotted(matches, rallies)}</Footnote>
        </Stack>
        <RotationTable rows={record.groups} roster={record.roster} />
        <Footnote>{t('tactics.record.numbering')}</Footnote>
        {record.setsLeftOut > 0 && (
          <Footnote>
            {t('tactics.record.leftOut', {count: record.setsLeftOut})}
          </Footnote>
        )}
      </ExplainedPanel>
      <Button
        icon="chart-column"
        label={t('tactics.title')}
        onPress={() => navigation.navigate('Tactics', {teamId, lineupId})}
      />
      {lineups.length > 1 && (
        <Button
          icon="columns-2"
          label={t('tactics.comparison.title')}
          onPress={() =>
            navigation.navigate('LineupComparison', {teamId, lineupId})
          }
        />
      )}
    </Stack>
  );
}
