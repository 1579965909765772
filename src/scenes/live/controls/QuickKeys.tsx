import type {ReactNode} from 'react';
import {View} from 'react-native';

import {t} from 'i18n';
import type {live} from 'i18n/en/live';
import {isPossible} from 'volleyball/match/quickEntry';
import {isInPlay} from 'volleyball/match/recording';
import {PLAY_MEANINGS} from 'volleyball/match/tags';
import type {Side} from 'volleyball/scoring';

import {useLive} from '../feed';
import {useRecorder} from '../recorder';
import {Key} from './Key';
import {useStyles} from './styles';

type KeyPlay = keyof typeof live.key;

const FIRST_TOUCH: Record<Side, KeyPlay[]> = {
  us: ['ace', 'serveError'],
  them: ['pass3', 'pass2', 'pass1', 'passError'],
};

function QuickKey({play}: {play: KeyPlay}): ReactNode {
  const recorder = useRecorder();
  const side = PLAY_MEANINGS[play].winner;
  const state = useLive(({record, waiting}) => ({
    selected: waiting?.play === play,
    disabled: !isPossible(record, play, waiting?.playerId),
  }));
  return (
    <Key
      label={t(`live.key.${play}`)}
      note={side ? t(`live.plusOne.${side}`) : undefined}
      side={side}
      onPress={() => recorder.tap({play})}
      {...state}
    />
  );
}

function FirstTouchRow(): ReactNode {
  const styles = useStyles();
  const serving = useLive(({set}) => set.court.serving);
  return (
    <View style={styles.row}>
      {FIRST_TOUCH[serving].map((play, place) => (
        <QuickKey key={place} play={play} />
      ))}
    </View>
  );
}

function TagKey(): ReactNode {
  const recorder = useRecorder();
  const disabled = useLive(({record}) => !isInPlay(record));
  return (
    <Key
      label={t('live.tagKey')}
      disabled={disabled}
      onPress={recorder.openTagSheet}
    />
  );
}

export function QuickKeys(): ReactNode {
  const styles = useStyles();
  return (
    <>
      <FirstTouchRow />
      <View style={styles.row}>
        <QuickKey play="kill" />
        <QuickKey play="set" />
        <QuickKey play="attack" />
        <QuickKey play="attackError" />
      </View>
      <View style={styles.row}>
        <QuickKey play="block" />
        <QuickKey play="opponentError" />
        <TagKey />
        <QuickKey play="blockError" />
      </View>
    </>
  );
}
