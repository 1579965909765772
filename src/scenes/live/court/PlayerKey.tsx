import {type ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {isPossible} from 'volleyball/match/quickEntry';
import type {PlayerId} from 'volleyball/team';

import {Pad} from '../controls/Pad';
import {useLive} from '../feed';
import {useRecorder} from '../recorder';

const styles = StyleSheet.create({key: {flex: 1}});

interface PlayerKeyProps {
  playerId: PlayerId;
  label: string;
  children(selected: boolean): ReactNode;
}

/** The touch target that names a player for a tag. */
export function PlayerKey({
  playerId,
  label,
  children,
}: PlayerKeyProps): ReactNode {
  const recorder = useRecorder();
  const {selected, isRuledOut} = useLive(({record, waiting}) => ({
    selected: waiting?.playerId === playerId,
    isRuledOut:
      waiting?.play !== undefined &&
      !isPossible(record, waiting.play, playerId),
  }));
  return (
    <Pad
      aria-label={label}
      selected={selected}
      disabled={isRuledOut}
      style={styles.key}
      onPress={() => recorder.tap({playerId})}>
      {children(selected)}
    </Pad>
  );
}
