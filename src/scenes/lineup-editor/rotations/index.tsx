import chunk from 'lodash/chunk';
import {useState, type ReactNode} from 'react';

import {Options} from 'components/Choice';
import {Row, Stack} from 'components/Layout';
import {Notice} from 'components/Notice';
import {Text} from 'components/Text';
import {useAppSelector} from 'data/hooks/redux';
import {selectTeam} from 'data/redux/selectors';
import {t} from 'i18n';
import {labelIn} from 'i18n/players';
import {useTheme} from 'theme';
import {unpairedLibero} from 'volleyball/lineup/edits';
import {overlapFaults} from 'volleyball/lineup/overlap';
import type {LineupPlan} from 'volleyball/lineup/plan';
import {sixRotations, type PlannedRotation} from 'volleyball/lineup/rotations';
import type {Side} from 'volleyball/scoring';
import type {Roster} from 'volleyball/team';

import {ShareButton} from '../picture/ShareButton';
import {RotationCard} from './RotationCard';
import {gridIn, useStyles} from './styles';

const SERVING_SIDES: Side[] = ['them', 'us'];

interface RotationsTabProps {
  teamId: string;
  name: string;
  plan: LineupPlan;
  roster: Roster;
  onOpen(rotation: number): void;
}

export function RotationsTab({
  teamId,
  name,
  plan,
  roster,
  onOpen,
}: RotationsTabProps): ReactNode {
  const styles = useStyles();
  const {columns} = gridIn(useTheme());
  const teamName = useAppSelector(state => selectTeam(state, teamId)?.name);
  const [serving, setServing] = useState<Side>('them');
  const [hasShareFailed, setHasShareFailed] = useState(false);
  const rows = chunk(sixRotations(plan, roster)[serving], columns);
  const liberoId = unpairedLibero(plan, roster);

  function card(rotation: PlannedRotation): ReactNode {
    const number = rotation.court.rotation;
    const formation = plan.formations[number - 1];
    return (
      <RotationCard
        key={number}
        rotation={rotation}
        roster={roster}
        hasOverlap={formation !== null && overlapFaults(formation).length > 0}
        onPress={() => onOpen(number)}
      />
    );
  }

  return (
    <Stack>
      <Row wrap style={styles.controls}>
        <Options
          label={t('lineup.rotations.phase')}
          options={SERVING_SIDES.map(value => ({
            value,
            label: t(`lineup.rotations.side.${value}`),
          }))}
          value={serving}
          onChange={setServing}
        />
        <ShareButton
          subject={{name, teamName, plan, roster, serving}}
          onFailure={setHasShareFailed}
        />
      </Row>
      {hasShareFailed && <Notice message={t('lineup.picture.failed')} />}
      {liberoId !== null && (
        <Notice
          message={t('lineup.libero.unpaired', {
            player: labelIn(roster, liberoId),
          })}
        />
      )}
      {rows.map(row => (
        <Row key={row[0].court.rotation} style={styles.row}>
          {row.map(card)}
        </Row>
      ))}
      {plan.substitutions.length > 0 && (
        <Text variant="caption" tone="muted" align="center">
          {t('lineup.rotations.firstRound')}
        </Text>
      )}
    </Stack>
  );
}
