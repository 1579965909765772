import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Icon} from 'components/Icon';
import {Stack} from 'components/Layout';
import {usePanelStyles} from 'components/Panel';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {makeStyles} from 'theme';

const useStyles = makeStyles(({space}) => ({
  frame: {flexDirection: 'row', alignItems: 'center', padding: 0},
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
}));

export interface ListRowProps extends Omit<
  TouchableProps,
  'children' | 'style'
> {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** A control of its own at the end of the row, in place of the arrow. */
  accessory?: ReactNode;
}

export function ListRow({
  title,
  detail,
  leading,
  accessory,
  ...props
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const {panel} = usePanelStyles();
  return (
    <View style={[panel, styles.frame]}>
      <Touchable style={styles.row} {...props}>
        {leading}
        <Stack gap="none" fill>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          )}
        </Stack>
        {!accessory && <Icon name="chevron-right" tone="muted" />}
      </Touchable>
      {accessory}
    </View>
  );
}
