import type {ReactNode} from 'react';

import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {Progress} from 'components/Progress';
import {t} from 'i18n';

import type {Transfer} from './useTransfer';

interface TransferControlsProps {
  transfer: Transfer;
  /** The buttons that start work. Its progress takes their place. */
  children: ReactNode;
}

/** Not a sheet, because iOS cannot open the share sheet over one that is closing. */
export function TransferControls({
  transfer: {state, cancel},
  children,
}: TransferControlsProps): ReactNode {
  if (state.status === 'working') {
    return (
      <>
        <Progress
          label={t(`settings.step.${state.step}`)}
          done={state.done}
          total={state.total}
        />
        <Button label={t('common.cancel')} onPress={cancel} />
      </>
    );
  }
  return (
    <>
      {state.status !== 'idle' && (
        <Notice
          tone={state.status === 'done' ? 'good' : 'warning'}
          message={state.message}
        />
      )}
      {children}
    </>
  );
}
