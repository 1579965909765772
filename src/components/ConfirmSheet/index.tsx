import type {ReactNode} from 'react';

import {Button} from 'components/Button';
import {Row} from 'components/Layout';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {t} from 'i18n';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
  /** Details below the message. */
  children?: ReactNode;
}

/** Asks before something is lost. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <Row>
          <Button label={cancelLabel} onPress={onCancel} fill />
          <Button kind="danger" label={confirmLabel} onPress={onConfirm} fill />
        </Row>
      }>
      <Text tone="muted">{message}</Text>
      {children}
    </Sheet>
  );
}
