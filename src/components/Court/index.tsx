import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';

import {BACK_ROW, FRONT_ROW} from 'volleyball/zones';

import {Floor} from './Floor';
import {useStyles} from './styles';

interface CourtProps extends ViewProps {
  /** Fills each of the six zones. Without it, `children` stand freely on a floor drawn to scale. */
  renderZone?(zone: number): ReactNode;
  /** Just the net and the zones, for a court at thumbnail size. */
  bare?: boolean;
}

/** Our half with the net at the top: zones 4 3 2, then 5 6 1. `style` gives it its size. */
export function Court({
  renderZone,
  bare = false,
  children,
  ...props
}: CourtProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...props}>
      <View style={bare ? styles.bareNet : styles.net} />
      <View style={styles.fill}>
        {!bare && <Floor attackLine={renderZone ? 1 / 2 : 1 / 3} />}
        {renderZone &&
          [FRONT_ROW, BACK_ROW].map(zones => (
            <View
              key={zones[0]}
              style={[styles.row, bare ? styles.bareRow : styles.fullRow]}>
              {zones.map(zone => (
                <View key={zone} style={styles.fill}>
                  {renderZone(zone)}
                </View>
              ))}
            </View>
          ))}
        {children}
      </View>
    </View>
  );
}
