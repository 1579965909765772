import type {ReactNode} from 'react';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Loading} from 'components/Progress';
import {Screen} from 'components/Screen';
import {useMatch} from 'data/hooks/useMatch';
import {t} from 'i18n';
import type {MatchRecord} from 'volleyball/match/record';

interface MatchGateProps {
  matchId: string;
  /** The screen's title until the match is there. */
  title: string;
  children(record: MatchRecord): ReactNode;
}

/** Opens a match for a screen, and stands in for that screen meanwhile. */
export function MatchGate({
  matchId,
  title,
  children,
}: MatchGateProps): ReactNode {
  const {record, isUnreadable, retry} = useMatch(matchId);
  if (record) {
    return children(record);
  }
  return (
    <Screen title={title}>
      {isUnreadable ? (
        <EmptyState
          icon="file-x"
          title={t('common.unreadableMatch.title')}
          message={t('common.unreadableMatch.message')}>
          <Button label={t('common.retry')} onPress={retry} />
        </EmptyState>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
