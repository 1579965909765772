import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {useTheme, type Theme} from 'theme';

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  fill: {flex: 1},
  panes: {flexDirection: 'row', alignItems: 'flex-start'},
});

interface StackProps extends ViewProps {
  gap?: keyof Theme['space'] | 'none';
  fill?: boolean;
}

export function Stack({
  gap = 'sm',
  fill,
  style,
  ...props
}: StackProps): ReactNode {
  const {space} = useTheme();
  const spacing = gap !== 'none' && {gap: space[gap]};
  return <View style={[spacing, fill && styles.fill, style]} {...props} />;
}

export function Row({
  wrap,
  style,
  ...props
}: StackProps & {wrap?: boolean}): ReactNode {
  return <Stack style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

interface PanesProps {
  first: ReactNode;
  second: ReactNode;
}

/** Side by side where the window is wide enough, otherwise one above the other. */
export function Panes({first, second}: PanesProps): ReactNode {
  const isWide = useTheme().widthClass !== 'compact';
  return (
    <Stack gap="md" style={isWide && styles.panes}>
      <Stack gap="md" fill={isWide}>
        {first}
      </Stack>
      <Stack gap="md" fill={isWide}>
        {second}
      </Stack>
    </Stack>
  );
}

/** The space between two rows of a FlashList, which has no `gap`. */
export function RowGap(): ReactNode {
  return <View style={{height: useTheme().space.sm}} />;
}
