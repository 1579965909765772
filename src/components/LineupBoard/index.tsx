import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {Button} from 'components/Button';
import {Court} from 'components/Court';
import {Row, Stack} from 'components/Layout';
import {t} from 'i18n';
import {useTheme} from 'theme';
import {reserves} from 'volleyball/lineup/edits';
import {filledLineup} from 'volleyball/lineup/fill';
import {SYSTEMS} from 'volleyball/lineup/system';

import {Bench} from './Bench';
import {Ghost} from './DragMarks';
import {boardGeometry} from './geometry';
import {Prompt} from './Prompt';
import {useBoardEdits, type LineupEditProps} from './useBoardEdits';
import {useTileDrag} from './useTileDrag';
import {Verdict} from './Verdict';
import {Zone} from './Zone';

export type {LineupEditProps};

/** The court and the bench. Players move by a drag, or by two taps. */
export function LineupBoard(props: LineupEditProps): ReactNode {
  const {lineup, roster, onChange} = props;
  const theme = useTheme();
  // On an upright phone the width is known before layout, which saves a second render.
  const [width, setWidth] = useState(
    theme.widthClass === 'compact' ? theme.width - 2 * theme.space.md : 0,
  );
  const bench = reserves(lineup, roster);
  const board = boardGeometry(theme, width, bench.length);
  const edits = useBoardEdits(props);
  const slots = [...lineup.zones, ...bench.map(({id}) => id)];
  const drag = useTileDrag(board, slots, edits.move);
  const lifted = roster.get(drag.liftedId ?? '');

  return (
    <Stack>
      <Verdict lineup={lineup} roster={roster} />

      <View onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
        <GestureDetector gesture={drag.courtGesture}>
          <Court
            collapsable={false}
            style={{height: board.courtHeight}}
            renderZone={zone => (
              <Zone
                zone={zone}
                player={roster.get(lineup.zones[zone - 1] ?? '') ?? null}
                edits={edits}
                drag={drag}
              />
            )}
          />
        </GestureDetector>
        <Prompt
          edits={edits}
          roster={roster}
          height={board.benchTop - board.courtHeight}
        />
        <Bench players={bench} board={board} edits={edits} drag={drag} />
        {lifted && <Ghost drag={drag} player={lifted} />}
      </View>

      {lineup.zones.includes(null) ? (
        <Row>
          {SYSTEMS.map(system => (
            <Button
              key={system}
              label={t('lineup.board.fill', {system})}
              disabled={bench.length === 0}
              onPress={() => onChange(filledLineup(lineup, system, roster))}
              fill
            />
          ))}
        </Row>
      ) : (
        <Row>
          <Button
            icon="rotate-ccw"
            label={t('lineup.board.rotateBack')}
            onPress={() => edits.turn(-1)}
            fill
          />
          <Button
            icon="rotate-cw"
            label={t('lineup.board.rotate')}
            onPress={() => edits.turn(1)}
            fill
          />
        </Row>
      )}
    </Stack>
  );
}
