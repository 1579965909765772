import {useMemo, type ReactNode} from 'react';
import {StatusBar, StyleSheet, useWindowDimensions} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {ErrorBoundary} from 'components/ErrorBoundary';
import {setLanguage} from 'i18n';
import {Launch} from 'scenes/launch';
import {ServicesContext} from 'services';
import type {Services} from 'services/types';
import {ThemeContext, themeForWindow} from 'theme';
import {colors} from 'theme/colors';

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.ground},
});

export function App({services}: {services: Services}): ReactNode {
  const {width, height} = useWindowDimensions();
  const theme = useMemo(() => themeForWindow(width, height), [width, height]);
  setLanguage(services.language);
  return (
    <ServicesContext value={services}>
      <ThemeContext value={theme}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar barStyle="light-content" />
            <ErrorBoundary>
              <Launch />
            </ErrorBoundary>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeContext>
    </ServicesContext>
  );
}
