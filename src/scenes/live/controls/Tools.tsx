import type {ReactNode} from 'react';
import {View} from 'react-native';

import {t} from 'i18n';
import {isInPlay} from 'volleyball/match/recording';
import {canUndo, undo} from 'volleyball/match/undo';

import {useLive} from '../feed';
import {useRecorder} from '../recorder';
import {useLiveNow} from '../useLiveNow';
import {Key} from './Key';
import {useStyles} from './styles';

function UndoKey(): ReactNode {
  const recorder = useRecorder();
  const hasTags = useLive(({record}) => record.pendingTags.length > 0);
  const isPossible = useLiveNow(canUndo);
  return (
    <Key
      label={t(hasTags ? 'live.undoTag' : 'live.undo')}
      disabled={!isPossible}
      onPress={() => recorder.change(undo)}
    />
  );
}

export function Tools(): ReactNode {
  const styles = useStyles();
  const recorder = useRecorder();
  const {disabled, count, us, them} = useLive(({record, set}) => ({
    disabled: !isInPlay(record),
    count: set.substitutions.length,
    us: set.timeouts.filter(({side}) => side === 'us').length,
    them: set.timeouts.filter(({side}) => side === 'them').length,
  }));
  return (
    <View style={styles.row}>
      <UndoKey />
      <Key
        label={t('live.substitution.title')}
        note={t('live.used', {count})}
        disabled={disabled}
        onPress={() => recorder.open({name: 'substitution'})}
      />
      <Key
        label={t('live.timeout.title')}
        note={
          them > 0
            ? t('live.timeoutsUsed', {us, them})
            : t('live.used', {count: us})
        }
        disabled={disabled}
        onPress={() => recorder.open({name: 'timeout'})}
      />
    </View>
  );
}
