import clamp from 'lodash/clamp';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Court} from 'components/Court';
import {Stack} from 'components/Layout';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {useTheme} from 'theme';
import {overlapFaults} from 'volleyball/lineup/overlap';
import type {LineupPlan} from 'volleyball/lineup/plan';
import {receptionOf} from 'volleyball/lineup/reception';
import type {CourtState} from 'volleyball/match/court';
import type {Roster} from 'volleyball/team';

import {Faults} from './Faults';
import {Marker, markerLabel} from './Marker';
import {useStyles} from './styles';

const MIN_SIDE = 240;
const MAX_SIDE = 480;
/** A sheet's header and margins, and the key below the court. */
const SURROUNDINGS = 130;

interface FormationViewProps {
  plan: LineupPlan;
  court: CourtState;
  roster: Roster;
}

/** Where the players now on court stand to receive in this rotation. */
export function FormationView({
  plan,
  court,
  roster,
}: FormationViewProps): ReactNode {
  const styles = useStyles();
  const {width, height, space} = useTheme();
  const room = Math.min(width - 2 * space.lg, height - SURROUNDINGS);
  const side = clamp(room, MIN_SIDE, MAX_SIDE);
  const reception = receptionOf(court, plan, roster);
  const scene = {reception, roster, faults: overlapFaults(reception.formation)};
  return (
    <Stack>
      <Court style={[styles.court, {width: side, height: side}]}>
        {reception.formation.map(({x, y}, index) => (
          <View
            key={index}
            accessible
            role="img"
            aria-label={markerLabel({...scene, zone: index + 1})}
            style={[styles.place, {left: `${100 * x}%`, top: `${100 * y}%`}]}>
            <Marker {...scene} zone={index + 1} />
          </View>
        ))}
      </Court>
      <Faults {...scene} />
      <Text variant="caption" tone="muted" align="center">
        {t('lineup.formation.key')}
      </Text>
    </Stack>
  );
}
