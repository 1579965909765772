import upperFirst from 'lodash/upperFirst';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';

import {SmallCourt} from 'components/Court/SmallCourt';
import {Stack} from 'components/Layout';
import {usePanelStyles} from 'components/Panel';
import {FittedText, Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import {dotted, formatScore} from 'i18n/figures';
import {eventInWords, tagInWords} from 'i18n/rallies';
import {doubtsIn} from 'volleyball/match/doubts';
import type {LogEntry} from 'volleyball/match/log';
import type {Rally} from 'volleyball/match/replayed';
import type {Roster} from 'volleyball/team';

import {useStyles} from './styles';
import {doubtInWords} from './wording';

const COURT_WIDTH = 84;

function RallyFacts({
  rally,
  roster,
}: {
  rally: Rally;
  roster: Roster;
}): ReactNode {
  return (
    <>
      <Text variant="label">{upperFirst(t(`log.point.${rally.winner}`))}</Text>
      {rally.tags.length > 0 && (
        <Text variant="caption">
          {rally.tags.map(tag => tagInWords(tag, roster)).join(', ')}
        </Text>
      )}
      <Text variant="caption" tone="muted">
        {dotted(
          t('common.rotation', {number: rally.rotationIndex}),
          t(`log.served.${rally.servingSide}`),
        )}
      </Text>
      {doubtsIn(rally, roster).map(doubt => (
        <Text key={doubt.tagIndex} variant="captionBold" tone="warning">
          {doubtInWords(doubt, roster)}
        </Text>
      ))}
    </>
  );
}

interface EntryRowProps {
  entry: LogEntry;
  roster: Roster;
  onOpen(entry: LogEntry): void;
}

export const EntryRow = memo(function LogRow({
  entry,
  roster,
  onOpen,
}: EntryRowProps): ReactNode {
  const styles = useStyles();
  const {panel} = usePanelStyles();
  const {event, rally, score} = entry;
  const start = event.type === 'setStart' ? event : null;
  const zones = rally?.onCourt ?? start?.plan.zones;
  return (
    <Touchable style={[panel, styles.row]} onPress={() => onOpen(entry)}>
      <View style={[styles.score, rally && styles[rally.winner]]}>
        <FittedText
          variant="label"
          align="center"
          tone={rally ? 'text' : 'muted'}>
          {formatScore(score.us, score.them)}
        </FittedText>
      </View>
      <Stack gap="none" fill>
        {rally ? (
          <RallyFacts rally={rally} roster={roster} />
        ) : (
          <Text variant="label">{eventInWords(event, roster)}</Text>
        )}
        {start && (
          <Text variant="caption" tone="muted">
            {dotted(start.lineup?.name, t(`log.served.${start.firstServe}`))}
          </Text>
        )}
      </Stack>
      {zones && (
        <SmallCourt zones={zones} roster={roster} width={COURT_WIDTH} />
      )}
    </Touchable>
  );
});
