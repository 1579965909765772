import type {ReactNode} from 'react';
import {View} from 'react-native';

import {ListRow, type ListRowProps} from 'components/ListRow';
import {FIXED_BOX_TEXT_SCALE, Text} from 'components/Text';
import {t} from 'i18n';
import {formatDay} from 'i18n/days';
import {dotted, formatScore} from 'i18n/figures';
import {makeStyles} from 'theme';
import {resultOf} from 'volleyball/history';
import type {MatchSummary} from 'volleyball/match/summary';
import type {Side} from 'volleyball/scoring';

const useStyles = makeStyles(({colors, radius, space}) => ({
  badge: {
    minWidth: 56,
    padding: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  us: {backgroundColor: colors.us, borderColor: colors.us},
  them: {backgroundColor: colors.themTint, borderColor: colors.them},
  live: {backgroundColor: colors.warningTint, borderColor: colors.warning},
  abandoned: {backgroundColor: colors.raised, borderColor: colors.hairline},
}));

export function setsScore({sets}: MatchSummary): string {
  const wonBy = (side: Side): number =>
    sets.filter(({winner}) => winner === side).length;
  return formatScore(wonBy('us'), wonBy('them'));
}

interface MatchRowProps extends Omit<ListRowProps, 'title'> {
  summary: MatchSummary;
}

export function MatchRow({summary, ...props}: MatchRowProps): ReactNode {
  const styles = useStyles();
  const {opponent, teamName, date} = summary;
  const result = resultOf(summary);
  const isLive = result === 'live';
  const resultText = t(`common.result.${result}`);
  const badge = isLive ? resultText : setsScore(summary);
  const detail = dotted(!isLive && resultText, formatDay(date), teamName);
  return (
    <ListRow
      title={opponent}
      detail={detail}
      aria-label={dotted(opponent, badge, detail)}
      leading={
        <View style={[styles.badge, styles[result]]}>
          <Text
            variant="heading"
            align="center"
            maxFontSizeMultiplier={FIXED_BOX_TEXT_SCALE}>
            {badge}
          </Text>
        </View>
      }
      {...props}
    />
  );
}
