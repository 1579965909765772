import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement, ReactNode} from 'react';

import {ErrorBoundary} from 'components/ErrorBoundary';
import {colors} from 'theme/colors';

import {CompareScene} from './compare';
import {HistoryScene} from './history';
import {HomeScene} from './home';
import {LineupComparisonScene} from './lineup-comparison';
import {LineupEditorScene} from './lineup-editor';
import {LineupsScene} from './lineups';
import {LiveScene} from './live';
import {MatchSetupScene} from './match-setup';
import {NextSetScene} from './next-set';
import {PlayerFormScene} from './player-form';
import {PlayerPageScene} from './player-page';
import {RallyLogScene} from './rally-log';
import {ReportScene} from './report';
import {RotationScene} from './rotation';
import type {Routes} from './routes';
import {SetStartScene} from './set-start';
import {SettingsScene} from './settings';
import {TacticsScene} from './tactics';
import {TeamScene} from './team';

const {Navigator, Screen} = createNativeStackNavigator<Routes>();

const navigationTheme = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.ground},
};

// On these screens a finger that slides sideways is working, not leaving.
const noSwipeBack = {gestureEnabled: false};

interface SceneLayoutProps {
  navigation: {canGoBack(): boolean; goBack(): void};
  children: ReactNode;
}

function withBoundary({navigation, children}: SceneLayoutProps): ReactElement {
  return (
    <ErrorBoundary
      onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
      {children}
    </ErrorBoundary>
  );
}

/** Metro loads a module where it is first used, so `getComponent` keeps each screen out of launch. */
export function Scenes(): ReactNode {
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{enabled: false}}>
      <Navigator
        screenOptions={{headerShown: false}}
        screenLayout={withBoundary}>
        <Screen name="Home" getComponent={() => HomeScene} />
        <Screen name="Team" getComponent={() => TeamScene} />
        <Screen name="PlayerForm" getComponent={() => PlayerFormScene} />
        <Screen name="PlayerPage" getComponent={() => PlayerPageScene} />
        <Screen name="Lineups" getComponent={() => LineupsScene} />
        <Screen
          name="LineupEditor"
          getComponent={() => LineupEditorScene}
          options={noSwipeBack}
        />
        <Screen name="MatchSetup" getComponent={() => MatchSetupScene} />
        <Screen
          name="NextSet"
          getComponent={() => NextSetScene}
          options={noSwipeBack}
        />
        <Screen
          name="Live"
          getComponent={() => LiveScene}
          options={noSwipeBack}
        />
        <Screen name="RallyLog" getComponent={() => RallyLogScene} />
        <Screen
          name="SetStart"
          getComponent={() => SetStartScene}
          options={noSwipeBack}
        />
        <Screen name="Report" getComponent={() => ReportScene} />
        <Screen name="Tactics" getComponent={() => TacticsScene} />
        <Screen name="Rotation" getComponent={() => RotationScene} />
        <Screen
          name="LineupComparison"
          getComponent={() => LineupComparisonScene}
        />
        <Screen name="History" getComponent={() => HistoryScene} />
        <Screen name="Compare" getComponent={() => CompareScene} />
        <Screen name="Settings" getComponent={() => SettingsScene} />
      </Navigator>
    </NavigationContainer>
  );
}
