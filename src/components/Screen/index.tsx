import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {Header, type HeaderProps} from './Header';
import {SaveFailure} from './SaveFailure';
import {useStyles} from './styles';

export interface ScreenProps extends HeaderProps {
  /** Uses a tablet's whole width, for two panes. Otherwise it is a centred column. */
  wide?: boolean;
  /** False where the content scrolls by itself or must not scroll. */
  scrolls?: boolean;
  /** Stays in view at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The ground, clear of the status bar, notches and the home bar. */
export function Ground({children}: {children: ReactNode}): ReactNode {
  const styles = useStyles();
  return <SafeAreaView style={styles.ground}>{children}</SafeAreaView>;
}

export function Screen({
  wide = false,
  scrolls = true,
  footer,
  children,
  ...header
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const content = [styles.column, styles.content, wide && styles.wide];
  return (
    <Ground>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Header {...header} />
        <SaveFailure />
        {scrolls ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={content}>
            {children}
          </ScrollView>
        ) : (
          <View style={[content, styles.fill]}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.column, styles.footer]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </Ground>
  );
}
