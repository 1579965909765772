import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Stack} from 'components/Layout';
import {useTheme} from 'theme';
import {COLUMN_WIDTH} from 'theme/tokens';

const styles = StyleSheet.create({
  sideways: {flexDirection: 'row', alignItems: 'flex-start'},
  upright: {alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH},
});

interface CourtPanesProps {
  /** Chooses what the court shows: above it when upright, and beside it when sideways. */
  picker?: ReactNode;
  court: ReactNode;
  children: ReactNode;
}

/** A court and its controls. Unlike `Panes`, it leaves the court a whole column on an upright tablet. */
export function CourtPanes({
  picker,
  court,
  children,
}: CourtPanesProps): ReactNode {
  const {width, height} = useTheme();
  const isSideways = width > height;
  return (
    <Stack
      gap={isSideways ? 'lg' : 'md'}
      style={isSideways ? styles.sideways : styles.upright}>
      <Stack gap="md" fill={isSideways}>
        {!isSideways && picker}
        {court}
      </Stack>
      <Stack gap="md" fill={isSideways}>
        {isSideways && picker}
        {children}
      </Stack>
    </Stack>
  );
}
