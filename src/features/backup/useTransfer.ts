import {useRef, useState} from 'react';

import type {OnProgress} from 'data/backup/batches';
import {BackupError} from 'data/backup/problem';
import {t} from 'i18n';
import {useServices} from 'services';

import {problemInWords} from './problemInWords';

type Step = 'exporting' | 'checking' | 'importing';

export type TransferState =
  | {status: 'idle'}
  | {status: 'working'; step: Step; done: number; total: number}
  | {status: 'done' | 'failed'; message: string};

/** It may resolve to a message that says what was done. */
type Work = (onProgress: OnProgress) => Promise<string | void>;

export interface Transfer {
  state: TransferState;
  run(step: Step, work: Work): Promise<void>;
  cancel(): void;
}

class Cancelled extends Error {}

/** Runs one long piece of file work at a time, with its progress and outcome. */
export function useTransfer(): Transfer {
  const {crashReporter} = useServices();
  const [state, setState] = useState<TransferState>({status: 'idle'});
  const running = useRef<{isCancelled: boolean} | null>(null);

  function stateAfter(error: unknown, step: Step): TransferState {
    if (error instanceof Cancelled) {
      return {status: 'idle'};
    }
    let reason = t(`settings.failed.${step}`);
    if (error instanceof BackupError) {
      reason = problemInWords(error.problem);
    } else {
      crashReporter.report('file', error);
    }
    return {status: 'failed', message: t('settings.unchanged', {reason})};
  }

  async function run(step: Step, work: Work): Promise<void> {
    if (running.current) {
      return;
    }
    const job = {isCancelled: false};
    const onProgress: OnProgress = (done, total) => {
      if (job.isCancelled) {
        throw new Cancelled();
      }
      setState({status: 'working', step, done, total});
    };
    running.current = job;
    onProgress(0, 0);
    try {
      const message = await work(onProgress);
      setState(message ? {status: 'done', message} : {status: 'idle'});
    } catch (error) {
      setState(stateAfter(error, step));
    } finally {
      running.current = null;
    }
  }

  function cancel(): void {
    if (running.current) {
      running.current.isCancelled = true;
    }
  }

  return {state, run, cancel};
}
