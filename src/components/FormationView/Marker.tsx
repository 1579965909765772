import type {ReactNode} from 'react';
import {Text, View} from 'react-native';

import {t} from 'i18n';
import {zoneLabel} from 'i18n/players';
import {colors, positionColors} from 'theme/colors';
import type {OverlapRule} from 'volleyball/lineup/overlap';
import type {Reception} from 'volleyball/lineup/reception';
import {playerIn, type Roster} from 'volleyball/team';

import {useStyles} from './styles';

const COURT_METRES = 9;

export interface MarkerProps {
  zone: number;
  reception: Reception;
  roster: Roster;
  faults: readonly OverlapRule[];
  selected?: boolean;
}

/** What a screen reader says of a marker. */
export function markerLabel({zone, reception, roster}: MarkerProps): string {
  const {x, y} = reception.formation[zone - 1];
  const spot = t('lineup.formation.spot', {
    player: zoneLabel(zone, playerIn(roster, reception.onCourt[zone - 1])),
    fromLeft: (COURT_METRES * x).toFixed(1),
    fromNet: (COURT_METRES * y).toFixed(1),
  });
  return reception.passingZones.includes(zone)
    ? t('lineup.formation.passingSpot', {spot})
    : spot;
}

/** A player in a formation: filled if they pass, and outlined if not. */
export function Marker({
  zone,
  reception,
  roster,
  faults,
  selected,
}: MarkerProps): ReactNode {
  const styles = useStyles();
  const {number, position} = playerIn(roster, reception.onCourt[zone - 1]);
  const {fill, text} = positionColors[position];
  const [backgroundColor, color] = reception.passingZones.includes(zone)
    ? [fill, text]
    : [colors.ink, fill];
  const isAtFault = faults.some(({first, second}) =>
    [first, second].includes(zone),
  );
  return (
    <View style={[styles.marker, {backgroundColor, borderColor: fill}]}>
      {(selected || isAtFault) && (
        <View style={[styles.ring, isAtFault && styles.faultRing]} />
      )}
      <Text maxFontSizeMultiplier={1} style={[styles.number, {color}]}>
        {number}
      </Text>
      <Text maxFontSizeMultiplier={1} style={[styles.small, {color}]}>
        {t(`common.positionLetters.${position}`)}
      </Text>
      <View style={styles.zone}>
        <Text maxFontSizeMultiplier={1} style={styles.small}>
          {zone}
        </Text>
      </View>
    </View>
  );
}
