import {useState, type ReactNode} from 'react';

import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {dotted} from 'i18n/figures';
import {rallyInWords} from 'i18n/rallies';
import type {ReplayedMatch} from 'volleyball/match/replayed';

interface UndoLastRallyProps {
  /** A finished match. */
  match: ReplayedMatch;
  onUndo(): void;
}

export function UndoLastRally({match, onUndo}: UndoLastRallyProps): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const rally = match.rallies[match.rallies.length - 1];
  return (
    <>
      <Button
        icon="undo-2"
        label={t('report.undo.button')}
        onPress={() => setIsAsking(true)}
        fill
      />
      {isAsking && (
        <ConfirmSheet
          title={t('report.undo.title')}
          message={t('report.undo.message')}
          confirmLabel={t('report.undo.confirm')}
          onCancel={() => setIsAsking(false)}
          onConfirm={() => {
            setIsAsking(false);
            onUndo();
          }}>
          <Text variant="label">
            {dotted(
              t('common.set', {number: match.sets.length}),
              rallyInWords(rally, match.roster),
            )}
          </Text>
        </ConfirmSheet>
      )}
    </>
  );
}
