import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Footnote} from 'components/ExplainedPanel';
import {Stack} from 'components/Layout';
import {FIXED_BOX_TEXT_SCALE, Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import {dotted, NO_VALUE} from 'i18n/figures';
import {playerLabel} from 'i18n/players';
import {formatChance} from 'i18n/tactics';
import {SIDES, type Side} from 'volleyball/scoring';
import {isRecommended} from 'volleyball/tactics/decisions';
import type {LineupOutlook, Start} from 'volleyball/tactics/starts';
import {playerIn, type Roster} from 'volleyball/team';

import {useStyles} from './styles';

interface StartOptionsProps {
  advice: LineupOutlook;
  roster: Roster;
  firstServe: Side;
  onTurn(steps: number): void;
}

/** The six starts with their chances. A tap turns the lineup to one. */
export function StartOptions({
  advice: {starts, outlook},
  roster,
  firstServe,
  onTurn,
}: StartOptionsProps): ReactNode {
  const styles = useStyles();
  const column = {
    align: 'right',
    style: styles.chance,
    maxFontSizeMultiplier: FIXED_BOX_TEXT_SCALE,
  } as const;

  function renderStart({
    steps,
    zones,
    setterZone,
    isAllowed,
  }: Start): ReactNode {
    const player = playerLabel(playerIn(roster, zones[0]));
    const isBest = isRecommended(outlook, firstServe, steps);
    const chosenTone = isBest ? 'good' : 'text';
    const chance = (side: Side): string =>
      isAllowed ? formatChance(outlook.chances[side][steps]) : NO_VALUE;
    const detail = isAllowed
      ? dotted(
          setterZone !== null && t('common.setterIn', {zone: setterZone}),
          isBest && t('tactics.start.best'),
        )
      : t('tactics.start.liberoInFront');
    const chancesInWords = SIDES.map(side =>
      t('tactics.named', {
        name: t(`tactics.start.first.${side}`),
        value: chance(side),
      }),
    );
    return (
      <Touchable
        key={zones[0]}
        role="radio"
        aria-checked={steps === 0}
        aria-label={dotted(
          t('tactics.start.withPlayer', {player}),
          detail,
          ...(isAllowed ? chancesInWords : []),
        )}
        disabled={!isAllowed}
        style={[styles.row, styles.start, steps === 0 && styles.current]}
        onPress={() => steps !== 0 && onTurn(steps)}>
        <Stack gap="none" fill>
          <Text variant="label" numberOfLines={1}>
            {player}
          </Text>
          {detail !== '' && <Footnote>{detail}</Footnote>}
        </Stack>
        {SIDES.map(side => (
          <Text
            key={side}
            {...column}
            variant={side === firstServe ? 'heading' : 'body'}
            tone={side === firstServe ? chosenTone : 'muted'}>
            {chance(side)}
          </Text>
        ))}
      </Touchable>
    );
  }

  return (
    <Stack gap="xs" role="radiogroup" aria-label={t('tactics.start.table')}>
      <View aria-hidden style={styles.row}>
        <Text variant="caption" tone="muted" fill>
          {t('tactics.start.inZoneOne')}
        </Text>
        {SIDES.map(side => (
          <Text
            key={side}
            {...column}
            variant="caption"
            tone={side === firstServe ? 'text' : 'muted'}>
            {t(`tactics.start.first.${side}`)}
          </Text>
        ))}
      </View>
      {starts.map(renderStart)}
    </Stack>
  );
}
