import {useNavigation} from '@react-navigation/native';
import {memo, useRef, type ReactNode} from 'react';

import {IconButton} from 'components/Button';
import {MatchRow} from 'components/MatchRow';
import {t} from 'i18n';
import {formatDay} from 'i18n/days';
import type {MatchSummary} from 'volleyball/match/summary';

interface HistoryRowProps {
  summary: MatchSummary;
  onDelete(summary: MatchSummary): void;
}

export const HistoryRow = memo(function Row({
  summary,
  onDelete,
}: HistoryRowProps): ReactNode {
  const navigation = useNavigation();
  const {id: matchId, opponent, date} = summary;
  const wasHeld = useRef(false);
  return (
    <MatchRow
      summary={summary}
      onPress={() => navigation.navigate('Report', {matchId})}
      onTouchStart={() => {
        wasHeld.current = false;
      }}
      onLongPress={() => {
        wasHeld.current = true;
        onDelete(summary);
      }}
      // Lifting the finger must not press the sheet that opened under it.
      onTouchEnd={event => wasHeld.current && event.preventDefault()}
      accessory={
        <IconButton
          icon="trash-2"
          label={t('history.deleteNamed', {opponent, day: formatDay(date)})}
          onPress={() => onDelete(summary)}
        />
      }
    />
  );
});
