import type {ReactNode} from 'react';
import {View} from 'react-native';

import {SmallCourt} from 'components/Court/SmallCourt';
import {Icon} from 'components/Icon';
import {rateCell, type Figure} from 'components/Table';
import {FIXED_BOX_TEXT_SCALE, Text, type TextProps} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import {breakable, formatScore, formatSigned, NO_VALUE} from 'i18n/figures';
import {groupNames, phaseInWords} from 'i18n/tactics';
import {useTheme} from 'theme';
import type {ColorName} from 'theme/colors';
import type {PointTotals} from 'volleyball/stats/pointTotals';
import {PHASE_RATES, PHASES, ralliesIn} from 'volleyball/tactics/counts';
import type {Grouping} from 'volleyball/tactics/groups';
import type {PlayerId, Roster} from 'volleyball/team';

import {ARROW_SIZE, courtWidth, useStyles} from './styles';

export interface RotationRow {
  points: PointTotals;
  court: {onCourt: readonly PlayerId[]} | null;
}

interface RotationTableProps {
  rows: readonly RotationRow[];
  /** Adds a last row with the six together. */
  team?: PointTotals;
  roster: Roster;
  grouping?: Grouping;
  onOpen?(index: number): void;
}

export function balanceTone({won, lost}: PointTotals): ColorName {
  if (won === lost) {
    return 'text';
  }
  return won > lost ? 'good' : 'warning';
}

export function balanceCell(points: PointTotals): Figure {
  const {won, lost} = points;
  return ralliesIn(points) === 0
    ? {text: NO_VALUE, detail: ''}
    : {text: formatSigned(won - lost), detail: formatScore(won, lost)};
}

function Column({
  text,
  detail,
  variant = 'heading',
  tone,
}: Figure & Pick<TextProps, 'variant' | 'tone'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.figure}>
      <Text
        variant={variant}
        tone={tone}
        align="center"
        maxFontSizeMultiplier={FIXED_BOX_TEXT_SCALE}>
        {text}
      </Text>
      {detail !== '' && (
        <Text
          variant="caption"
          tone="muted"
          align="center"
          maxFontSizeMultiplier={FIXED_BOX_TEXT_SCALE}>
          {breakable(detail)}
        </Text>
      )}
    </View>
  );
}

function Figures({points}: {points: PointTotals}): ReactNode {
  return (
    <>
      {PHASES.map(phase => (
        <Column key={phase} {...rateCell(PHASE_RATES[phase](points))} />
      ))}
      <Column {...balanceCell(points)} tone={balanceTone(points)} />
    </>
  );
}

function rowInWords(group: string, points: PointTotals): string {
  return [
    t('common.chartBars', {...points, group}),
    ...PHASES.map(phase => phaseInWords(points, phase)),
  ].join('. ');
}

/** Six rotations, each with its court, side-out, break and points. */
export function RotationTable({
  rows,
  team,
  roster,
  grouping = 'rotation',
  onOpen,
}: RotationTableProps): ReactNode {
  const styles = useStyles();
  const {isTablet} = useTheme();
  const names = groupNames(grouping);
  const ruledRow = [styles.row, styles.ruled];
  const noArrow = onOpen && <View style={styles.arrow} />;

  function renderRow({points, court}: RotationRow, index: number): ReactNode {
    const {short, name} = names[index];
    const shared = {style: ruledRow, 'aria-label': rowInWords(name, points)};
    const cells = (
      <>
        <View style={styles.lead}>
          <Text variant="label" maxFontSizeMultiplier={FIXED_BOX_TEXT_SCALE}>
            {short}
          </Text>
          <SmallCourt
            zones={court?.onCourt ?? []}
            roster={roster}
            width={courtWidth(isTablet)}
          />
        </View>
        <Figures points={points} />
      </>
    );
    return onOpen ? (
      <Touchable key={short} {...shared} onPress={() => onOpen(index)}>
        {cells}
        <Icon name="chevron-right" size={ARROW_SIZE} tone="muted" />
      </Touchable>
    ) : (
      <View key={short} accessible role="group" {...shared}>
        {cells}
      </View>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.row}>
        <View style={styles.lead} />
        {PHASES.map(phase => (
          <Column
            key={phase}
            variant="captionBold"
            text={t(`tactics.phase.${phase}`)}
            detail={t(`tactics.phaseShort.${phase}`)}
          />
        ))}
        <Column
          variant="captionBold"
          text={t('tactics.points')}
          detail={t('tactics.wonLostHeading')}
        />
        {noArrow}
      </View>
      {rows.map(renderRow)}
      {team && (
        <View
          accessible
          role="group"
          aria-label={rowInWords(t('tactics.team'), team)}
          style={ruledRow}>
          <Text variant="label" style={styles.lead}>
            {t('tactics.team')}
          </Text>
          <Figures points={team} />
          {noArrow}
        </View>
      )}
    </View>
  );
}
