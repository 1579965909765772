import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from 'components/Button';
import type {IconName} from 'components/Icon';
import {Stack} from 'components/Layout';
import {Sheet} from 'components/Sheet';

const styles = StyleSheet.create({item: {justifyContent: 'flex-start'}});

export interface MenuItem {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

interface MenuSheetProps {
  title: string;
  /** False leaves an item out. */
  items: readonly (MenuItem | false)[];
  /** Also called just before a chosen item's `onPress`. */
  onClose(): void;
}

export function MenuSheet({title, items, onClose}: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Stack>
        {items
          .filter(item => item !== false)
          .map(({label, icon, isDestructive, onPress}) => (
            <Button
              key={label}
              kind={isDestructive ? 'danger' : 'plain'}
              label={label}
              icon={icon}
              style={styles.item}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </Stack>
    </Sheet>
  );
}
