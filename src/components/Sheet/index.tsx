import {useEffect, useRef, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import ActionSheet, {type ActionSheetRef} from 'react-native-actions-sheet';

import {IconButton} from 'components/Button';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {useTheme} from 'theme';
import {colors} from 'theme/colors';

import {useStyles} from './styles';
import {TapGuard} from './TapGuard';

const QUICK_SPRING = {duration: 140, dampingRatio: 1, overshootClamping: true};

interface SheetProps {
  title: string;
  onClose(): void;
  /** For a sheet that opens by itself, under a finger that may still be tapping. */
  guarded?: boolean;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Open while it is mounted. It closes at once, so that it never holds up the next tap. */
export function Sheet({
  title,
  onClose,
  guarded = false,
  footer,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  // The library leaves a sheet where it was when the device turns, so it opens anew.
  const {width} = useTheme();
  const sheet = useRef<ActionSheetRef>(null);

  useEffect(() => {
    // iOS presents one modal at a time, so let a sheet that has just closed go first.
    const frame = requestAnimationFrame(() => sheet.current?.show());
    return () => cancelAnimationFrame(frame);
  }, [width]);

  return (
    <>
      {/* The modal takes a few frames to appear, and until then taps reach the screen. */}
      {guarded && (
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
        />
      )}
      <ActionSheet
        key={width}
        ref={sheet}
        containerStyle={styles.sheet}
        overlayColor={colors.scrim}
        defaultOverlayOpacity={0.7}
        openAnimationConfig={QUICK_SPRING}
        overdrawEnabled={false}
        disableElevation
        backdropProps={{accessible: false, tabIndex: -1}}
        ExtraOverlayComponent={guarded && <TapGuard />}
        onRequestClose={() => {
          onClose();
          return false;
        }}>
        <View style={styles.header}>
          <Text variant="title" role="heading" numberOfLines={3} fill>
            {title}
          </Text>
          <IconButton icon="x" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView
          tabIndex={0}
          style={styles.scroll}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
        {footer ? <View style={styles.content}>{footer}</View> : null}
      </ActionSheet>
    </>
  );
}
