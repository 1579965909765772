import {useState, type ReactNode} from 'react';
import {View, type ViewStyle} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {Court} from 'components/Court';
import {limitsOf} from 'volleyball/lineup/overlap';
import type {Formation} from 'volleyball/lineup/plan';
import {ZONES} from 'volleyball/zones';

import {MovableMarker} from './MovableMarker';
import {useStyles} from './styles';
import type {FormationEditor} from './useFormationEditor';
import {useMarkerDrag} from './useMarkerDrag';

function limitsBox(formation: Formation, zone: number): ViewStyle {
  const {x, y} = limitsOf(formation, zone);
  return {
    // Between two neighbours who have crossed, no spot is legal.
    display: x.min > x.max ? 'none' : 'flex',
    left: `${100 * x.min}%`,
    top: `${100 * y.min}%`,
    width: `${100 * (x.max - x.min)}%`,
    height: `${100 * (y.max - y.min)}%`,
  };
}

/** The half court on which the six are dragged. */
export function FormationCourt({editor}: {editor: FormationEditor}): ReactNode {
  const styles = useStyles();
  const {formation} = editor.scene.reception;
  const [floor, setFloor] = useState({width: 0, height: 0});
  const {gesture, moving} = useMarkerDrag(editor, floor);

  return (
    <Court style={styles.court}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={styles.floor}
          onLayout={({nativeEvent: {layout}}) =>
            setFloor({width: layout.width, height: layout.height})
          }>
          {editor.selectedZone !== null && (
            <View
              testID="limits"
              style={[styles.limits, limitsBox(formation, editor.selectedZone)]}
            />
          )}
          {floor.width > 0 &&
            ZONES.map(zone => (
              <MovableMarker
                key={zone}
                zone={zone}
                editor={editor}
                floor={floor}
                moving={moving}
              />
            ))}
        </View>
      </GestureDetector>
    </Court>
  );
}
