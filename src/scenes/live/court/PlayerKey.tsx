import {useContext, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Touchable} from 'components/Touchable';
import {isPossible} from 'volleyball/match/quickEntry';
import type {PlayerId} from 'volleyball/team';

import {useLive, useRecorder, WaitingContext} from '../context';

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
  const waiting = useContext(WaitingContext);
  const selected = waiting?.playerId === playerId;
  const isRuledOut = useLive(
    ({record}) =>
      waiting?.play !== undefined &&
      !isPossible(record, waiting.play, playerId),
  );
  return (
    <Touchable
      aria-label={label}
      accessibilityState={{selected}}
      disabled={isRuledOut}
      style={styles.key}
      onPress={() => recorder.tap({playerId})}>
      {children(selected)}
    </Touchable>
  );
}
