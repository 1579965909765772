import type {ReactNode} from 'react';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {Marker, markerLabel} from 'components/FormationView/Marker';
import {useStyles as useMarkerStyles} from 'components/FormationView/styles';
import {Touchable} from 'components/Touchable';

import {useStyles} from './styles';
import type {FormationEditor} from './useFormationEditor';
import type {FloorSize, MarkerDrag} from './useMarkerDrag';

interface MovableMarkerProps {
  zone: number;
  editor: FormationEditor;
  floor: FloorSize;
  moving: MarkerDrag['moving'];
}

export function MovableMarker({
  zone,
  editor: {scene, selectedZone, select},
  floor,
  moving,
}: MovableMarkerProps): ReactNode {
  const styles = useStyles();
  const {place} = useMarkerStyles();
  const isSelected = zone === selectedZone;
  const position = useAnimatedStyle(() => {
    const {x, y} = moving.get()[zone - 1];
    return {
      transform: [
        {translateX: x * floor.width},
        {translateY: y * floor.height},
      ],
    };
  });
  return (
    <Animated.View
      style={[place, styles.origin, isSelected && styles.onTop, position]}>
      <Touchable
        aria-label={markerLabel({...scene, zone})}
        onPress={() => select(zone)}>
        <Marker {...scene} zone={zone} selected={isSelected} />
      </Touchable>
    </Animated.View>
  );
}
