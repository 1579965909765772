import type {ReactNode} from 'react';
import {View} from 'react-native';

import {FittedText} from 'components/Text';
import {useAppSelector} from 'data/hooks/redux';
import {selectSaveHasFailed} from 'data/redux/selectors';
import {t} from 'i18n';
import {dotted} from 'i18n/figures';
import {useTheme} from 'theme';
import {serverOf} from 'volleyball/match/court';
import {isTimeToChangeEnds, pointsLostInARow} from 'volleyball/match/glance';
import {liberoAtNet, possiblePartners} from 'volleyball/match/libero';
import {setterZoneIn} from 'volleyball/match/rally';
import {pointTotals} from 'volleyball/stats/pointTotals';
import {playerIn} from 'volleyball/team';

import {useLive, type Live} from './feed';
import {useStyles} from './styles';

const RUN_WORTH_SHOWING = 3;

function sideOutHere({match, set}: Live): string | false {
  const {sideOuts, received} = pointTotals(
    match.rallies.filter(rally => rally.rotationIndex === set.court.rotation),
  );
  return received > 0 && t('live.sideOut', {won: sideOuts, total: received});
}

function courtFacts(live: Live, isRoomy: boolean): string {
  const {set, roster} = live;
  const zone = setterZoneIn(set.court.rotation, set.startSetterZone);
  const server = serverOf(set.court);
  return dotted(
    server && t('live.serves', {number: playerIn(roster, server).number}),
    zone !== null && t('common.setterIn', {zone}),
    isRoomy && !server && sideOutHere(live),
  );
}

function alertOf({set}: Live): string {
  if (isTimeToChangeEnds(set)) {
    return t('live.alert.changeEnds');
  }
  const points = pointsLostInARow(set);
  return points >= RUN_WORTH_SHOWING ? t('live.alert.run', {points}) : '';
}

function mustLiberoStay({set: {court}, roster}: Live): boolean {
  return (
    liberoAtNet(court, roster) !== null &&
    possiblePartners(court, roster).length === 0
  );
}

/** The line above the court. Notices take its place, so that they cover no control. */
export function GlanceLine(): ReactNode {
  const styles = useStyles();
  const {isTablet} = useTheme();
  const saveHasFailed = useAppSelector(selectSaveHasFailed);
  const {rotation, facts, alert, liberoStays} = useLive(live => ({
    rotation: live.set.court.rotation,
    facts: courtFacts(live, isTablet),
    alert: alertOf(live),
    liberoStays: mustLiberoStay(live),
  }));

  if (saveHasFailed || liberoStays) {
    return (
      <View style={styles.glance}>
        <FittedText variant="captionBold" tone="warning" role="alert" fill>
          {t(saveHasFailed ? 'live.alert.notSaved' : 'live.alert.liberoStays')}
        </FittedText>
      </View>
    );
  }
  return (
    <View style={styles.glance}>
      <FittedText variant="label">
        {t('common.rotation', {number: rotation})}
      </FittedText>
      <FittedText variant={isTablet ? 'body' : 'caption'} tone="muted" fill>
        {facts}
      </FittedText>
      <FittedText variant="captionBold" tone="warning" aria-live="polite">
        {alert}
      </FittedText>
    </View>
  );
}
