import type {ReactNode} from 'react';
import {View} from 'react-native';

import {IconButton} from 'components/Button';
import {usePanelStyles} from 'components/Panel';
import {BackButton, Header} from 'components/Screen/Header';
import {FittedText} from 'components/Text';
import {t} from 'i18n';
import {formatScore} from 'i18n/figures';
import {useTheme} from 'theme';
import type {Side} from 'volleyball/scoring';

import {useLive} from '../feed';
import {useRecorder} from '../recorder';
import {Points, SideName, SideState} from './SideScore';
import {useStyles} from './styles';

function useSetTitle(): string {
  return t(
    'live.setTo',
    useLive(({set: {number, target}}) => ({number, target})),
  );
}

function MenuButton(): ReactNode {
  const recorder = useRecorder();
  return (
    <IconButton
      icon="ellipsis"
      label={t('common.more')}
      onPress={() => recorder.open({name: 'menu'})}
    />
  );
}

function SetsWon(): ReactNode {
  const score = useLive(({match}) =>
    formatScore(match.setsWon.us, match.setsWon.them),
  );
  return (
    <>
      <FittedText variant="caption" tone="muted" align="center">
        {t('live.sets')}
      </FittedText>
      <FittedText variant="title" align="center">
        {score}
      </FittedText>
    </>
  );
}

export function TitleBar(): ReactNode {
  return <Header title={useSetTitle()} actions={<MenuButton />} />;
}

/** Title bar and score in one, for a small phone or one held sideways. */
export function CompactScore(): ReactNode {
  const styles = useStyles();
  const title = useSetTitle();
  const half = (side: Side): ReactNode => (
    <View style={styles.half}>
      <SideState side={side} named />
      <Points side={side} size={48} />
    </View>
  );
  return (
    <View style={[styles.row, styles.compact]}>
      <BackButton />
      {half('us')}
      <View style={styles.middle}>
        <FittedText
          variant="captionBold"
          role="heading"
          align="center"
          maxFontSizeMultiplier={1}>
          {title}
        </FittedText>
        <SetsWon />
      </View>
      {half('them')}
      <MenuButton />
    </View>
  );
}

export function ScorePanel(): ReactNode {
  const styles = useStyles();
  const {panel} = usePanelStyles();
  const {isTablet} = useTheme();
  const half = (side: Side): ReactNode => (
    <View style={styles.half}>
      <SideName side={side} />
      <Points side={side} size={isTablet ? 132 : 64} />
      <SideState side={side} />
    </View>
  );
  return (
    <View style={[panel, styles.row, styles.panel]}>
      {half('us')}
      <View style={styles.middle}>
        <SetsWon />
      </View>
      {half('them')}
    </View>
  );
}

/** One side's score, for a tablet on its side. */
export function SideColumn({side}: {side: Side}): ReactNode {
  const styles = useStyles();
  const {panel} = usePanelStyles();
  const {width} = useTheme();
  const count = useLive(({match}) => match.setsWon[side]);
  return (
    <View style={[panel, styles.column]}>
      <SideName side={side} large />
      <Points side={side} size={Math.round(width / 7.6)} />
      <FittedText variant="heading" align="center">
        {t('live.setsWon', {count})}
      </FittedText>
      <SideState side={side} />
    </View>
  );
}
