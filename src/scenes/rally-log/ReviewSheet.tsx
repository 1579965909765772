import type {ReactNode} from 'react';

import {Button} from 'components/Button';
import {Row, Stack} from 'components/Layout';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {dotted, formatScore} from 'i18n/figures';
import type {EditPreview} from 'volleyball/match/edits';
import {matchLog} from 'volleyball/match/log';
import type {MatchRecord} from 'volleyball/match/record';
import {replay} from 'volleyball/match/replay';

import {doubtInWords, droppedInWords} from './wording';

function Consequences({
  heading,
  lines,
}: {
  heading: string;
  lines: string[];
}): ReactNode {
  return (
    lines.length > 0 && (
      <Stack gap="xs">
        <Text variant="label" tone="warning">
          {heading}
        </Text>
        {lines.map((line, index) => (
          <Text key={index}>{line}</Text>
        ))}
      </Stack>
    )
  );
}

interface ReviewSheetProps {
  record: MatchRecord;
  preview: EditPreview;
  warning?: string;
  onApply(edited: MatchRecord): void;
  onCancel(): void;
}

export function ReviewSheet({
  record,
  preview,
  warning,
  onApply,
  onCancel,
}: ReviewSheetProps): ReactNode {
  const {roster} = replay(record);
  const log = matchLog(record);
  const {changedSet, doubts, edited, mended} = preview;
  const hasDoubts = doubts.length > 0;
  const dropped = preview.dropped
    .map(({eventIndex, reason}) =>
      droppedInWords(log[eventIndex], reason, roster),
    )
    .concat(preview.dropsPendingTags ? t('log.review.droppedPending') : []);

  return (
    <Sheet
      title={t('log.review.title')}
      onClose={onCancel}
      footer={
        <Row>
          <Button label={t('common.cancel')} onPress={onCancel} fill />
          <Button
            kind="danger"
            label={t(
              hasDoubts ? 'log.review.applyKeeping' : 'log.review.apply',
            )}
            onPress={() => onApply(edited)}
            fill
          />
          {hasDoubts && (
            <Button
              kind="danger"
              label={t('log.review.applyMending')}
              onPress={() => onApply(mended)}
              fill
            />
          )}
        </Row>
      }>
      {warning !== undefined && <Text>{warning}</Text>}
      {changedSet && (
        <Text>
          {t(
            changedSet.winner ? 'log.review.setEnds' : 'log.review.setReopens',
            {
              score: formatScore(changedSet.scoreUs, changedSet.scoreThem),
            },
          )}
        </Text>
      )}
      <Consequences heading={t('log.review.dropped')} lines={dropped} />
      <Consequences
        heading={t('log.review.doubts')}
        lines={doubts.map(doubt =>
          dotted(
            formatScore(doubt.rally.scoreUs, doubt.rally.scoreThem),
            doubtInWords(doubt, roster),
          ),
        )}
      />
      {hasDoubts && (
        <Text variant="caption" tone="muted">
          {t('log.review.mendHint')}
        </Text>
      )}
    </Sheet>
  );
}
