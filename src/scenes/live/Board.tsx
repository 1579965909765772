import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Ground} from 'components/Screen';
import {useTheme} from 'theme';
import type {Side} from 'volleyball/scoring';

import {PointButton} from './controls/PointButton';
import {QuickKeys} from './controls/QuickKeys';
import {Tools} from './controls/Tools';
import {LiveCourt} from './court';
import {GlanceLine} from './GlanceLine';
import {CompactScore, ScorePanel, SideColumn, TitleBar} from './score';
import {StatusLine} from './status';
import {useStyles} from './styles';

/** Below this, the score moves into the title bar to leave the court its room. */
const ROOMY_HEIGHT = 750;

function Play({tileSize}: {tileSize: 'small' | 'medium' | 'large'}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.play}>
      <GlanceLine />
      <LiveCourt tileSize={tileSize} />
      <StatusLine />
    </View>
  );
}

function Controls(): ReactNode {
  const styles = useStyles();
  return (
    <>
      <QuickKeys />
      <View style={styles.points}>
        <PointButton side="us" />
        <PointButton side="them" />
      </View>
      <Tools />
    </>
  );
}

function Flank({side}: {side: Side}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.flank}>
      <SideColumn side={side} />
      <PointButton side={side} />
    </View>
  );
}

function Arrangement(): ReactNode {
  const styles = useStyles();
  const {width, height, isTablet} = useTheme();
  const {top, bottom} = useSafeAreaInsets();

  if (width <= height) {
    const isRoomy = height - top - bottom >= ROOMY_HEIGHT;
    const phoneTiles = isRoomy ? 'medium' : 'small';
    return (
      <>
        {isRoomy ? <TitleBar /> : <CompactScore />}
        <View style={[styles.column, styles.inset]}>
          {isRoomy && <ScorePanel />}
          <Play tileSize={isTablet ? 'large' : phoneTiles} />
          <Controls />
        </View>
      </>
    );
  }

  if (isTablet) {
    return (
      <>
        <TitleBar />
        <View style={[styles.columns, styles.inset]}>
          <Flank side="us" />
          <View style={styles.column}>
            <Play tileSize={height >= ROOMY_HEIGHT ? 'large' : 'medium'} />
            <QuickKeys />
            <Tools />
          </View>
          <Flank side="them" />
        </View>
      </>
    );
  }

  return (
    <View style={[styles.columns, styles.inset]}>
      <View style={styles.column}>
        <CompactScore />
        <Play tileSize="medium" />
      </View>
      <View style={[styles.column, styles.untitled]}>
        <Controls />
      </View>
    </View>
  );
}

/** Where each part sits. That depends on the window alone, so nothing moves during play. */
export function Board(): ReactNode {
  return (
    <Ground>
      <Arrangement />
    </Ground>
  );
}
