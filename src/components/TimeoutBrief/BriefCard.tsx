import type {ReactNode} from 'react';

import {SmallCourt} from 'components/Court/SmallCourt';
import {Footnote} from 'components/ExplainedPanel';
import {Row, Stack} from 'components/Layout';
import {balanceCell, balanceTone} from 'components/RotationTable';
import {rateCell, type Figure} from 'components/Table';
import {FIXED_BOX_TEXT_SCALE, Text} from 'components/Text';
import {t} from 'i18n';
import {makeStyles} from 'theme';
import type {ColorName} from 'theme/colors';
import {endingsOf, PHASE_RATES, PHASES} from 'volleyball/tactics/counts';
import type {RotationBrief} from 'volleyball/tactics/timeout';
import type {Roster} from 'volleyball/team';

const COURT_WIDTH = 108;
const ERRORS_SHOWN = 2;

const useStyles = makeStyles(({colors, radius, space, widthClass}) => {
  const isWide = widthClass !== 'compact';
  return {
    card: {
      padding: space.sm,
      borderRadius: radius.control,
      borderWidth: 1,
      backgroundColor: colors.raised,
    },
    now: {borderColor: colors.text},
    next: {borderColor: colors.raised},
    body: {flexDirection: isWide ? 'row' : 'column', alignItems: 'center'},
    figures: isWide ? {flex: 1} : {alignSelf: 'stretch'},
  };
});

interface LineProps {
  name: Figure;
  figure: Figure;
  tone?: ColorName;
}

function Line({name, figure, tone}: LineProps): ReactNode {
  const fixed = {maxFontSizeMultiplier: FIXED_BOX_TEXT_SCALE};
  return (
    <Stack gap="none" accessible>
      <Row gap="xs">
        <Text {...fixed} variant="label" fill>
          {name.text}
        </Text>
        <Text {...fixed} variant="heading" tone={tone}>
          {figure.text}
        </Text>
      </Row>
      <Row gap="xs">
        <Text {...fixed} variant="caption" tone="muted" fill>
          {name.detail}
        </Text>
        <Text {...fixed} variant="caption" tone="muted">
          {figure.detail}
        </Text>
      </Row>
    </Stack>
  );
}

interface BriefCardProps {
  when: 'now' | 'next';
  brief: RotationBrief;
  roster: Roster;
}

export function BriefCard({when, brief, roster}: BriefCardProps): ReactNode {
  const styles = useStyles();
  const {rotation, onCourt, inSet, inMatch} = brief;
  const title = t(`tactics.brief.${when}`, {number: rotation});
  const errors = endingsOf(inMatch, 'them').tagged.slice(0, ERRORS_SHOWN);
  return (
    <Stack
      fill
      gap="xs"
      role="group"
      aria-label={title}
      style={[styles.card, styles[when]]}>
      <Text variant="label" role="heading" align="center">
        {title}
      </Text>
      <Stack style={styles.body}>
        <SmallCourt zones={onCourt} roster={roster} width={COURT_WIDTH} />
        <Stack gap="xs" style={styles.figures}>
          {PHASES.map(phase => (
            <Line
              key={phase}
              name={{
                text: t(`tactics.phase.${phase}`),
                detail: t(`tactics.phaseShort.${phase}`),
              }}
              figure={rateCell(PHASE_RATES[phase](inMatch.points))}
            />
          ))}
          <Line
            name={{
              text: t('tactics.brief.thisSet'),
              detail: t('tactics.wonLostHeading'),
            }}
            figure={balanceCell(inSet)}
            tone={balanceTone(inSet)}
          />
        </Stack>
      </Stack>
      {errors.map(({ending, count}) => (
        <Footnote key={ending}>
          {t('tactics.named', {
            name: t(`tactics.ending.${ending}`),
            value: count,
          })}
        </Footnote>
      ))}
    </Stack>
  );
}
