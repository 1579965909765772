import type {ReactNode} from 'react';

import {ConfirmSheet} from 'components/ConfirmSheet';
import {Notice} from 'components/Notice';
import {t} from 'i18n';
import {formatDay} from 'i18n/days';
import type {MatchSummary} from 'volleyball/match/summary';

interface DeleteQuestionProps {
  summary: MatchSummary;
  onConfirm(): void;
  onCancel(): void;
}

export function DeleteQuestion({
  summary: {teamName: team, opponent, date, state},
  ...answers
}: DeleteQuestionProps): ReactNode {
  const day = formatDay(date);
  return (
    <ConfirmSheet
      title={t('history.deleteTitle')}
      message={t('history.deleteMessage', {team, opponent, day})}
      confirmLabel={t('common.delete')}
      {...answers}>
      {state === 'live' && <Notice message={t('history.deleteLive')} />}
    </ConfirmSheet>
  );
}
