import type {ReactNode} from 'react';
import {View} from 'react-native';

import {FittedText, FIXED_BOX_TEXT_SCALE, Text} from 'components/Text';
import {t} from 'i18n';
import {stakeFor} from 'volleyball/match/glance';
import {currentSet, replay} from 'volleyball/match/replay';
import type {Side} from 'volleyball/scoring';

import {useLive} from '../feed';
import {useLiveNow} from '../useLiveNow';
import {useStyles} from './styles';

const SERVE_MARK = '●';

interface SideProps {
  side: Side;
}

export function Points({side, size}: SideProps & {size: number}): ReactNode {
  const points = useLiveNow(record => {
    const set = currentSet(replay(record));
    return side === 'us' ? set.scoreUs : set.scoreThem;
  });
  const fontSize = points < 100 ? size : size * 0.66;
  return (
    <View
      accessible
      role="status"
      aria-label={t(`live.scoreOf.${side}`, {points})}>
      <Text
        variant="display"
        align="center"
        maxFontSizeMultiplier={1}
        style={{fontSize, lineHeight: Math.round(size * 1.12)}}>
        {points}
      </Text>
    </View>
  );
}

function useSide(side: Side): {
  name: string;
  serves: boolean;
  stake: 'set' | 'match' | null;
} {
  return useLive(({record, set}) => ({
    name: side === 'us' ? record.teamName : record.opponent,
    serves: set.court.serving === side,
    stake: stakeFor(record, side),
  }));
}

export function SideName({
  side,
  large,
}: SideProps & {large?: boolean}): ReactNode {
  const name = useLive(({record}) =>
    side === 'us' ? record.teamName : record.opponent,
  );
  return (
    <FittedText
      variant={large ? 'title' : 'label'}
      align="center"
      numberOfLines={large ? 3 : 1}>
      {name}
    </FittedText>
  );
}

/** Serving or receiving, or set point. With `named`, the side's name takes the place of the first two. */
export function SideState({
  side,
  named,
}: SideProps & {named?: boolean}): ReactNode {
  const styles = useStyles();
  const {name, serves, stake} = useSide(side);
  const plain = named ? name : t(serves ? 'live.serving' : 'live.receiving');
  const words = stake ? t(`live.stake.${stake}`) : plain;
  return (
    <FittedText
      variant={named && stake ? 'tiny' : 'captionBold'}
      maxFontSizeMultiplier={named ? 1 : FIXED_BOX_TEXT_SCALE}
      align="center"
      tone={serves ? 'warning' : 'muted'}
      style={stake && styles.stake}>
      {serves ? `${SERVE_MARK} ${words}` : words}
    </FittedText>
  );
}
