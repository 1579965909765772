import type {KeepAwake} from 'services/types';

let lock: Promise<WakeLockSentinel | null> | null = null;

export const keepAwake: KeepAwake = {
  activate() {
    // A hidden or headless page is refused the lock, which is harmless.
    lock = navigator.wakeLock.request('screen').catch(() => null);
  },
  deactivate() {
    lock?.then(sentinel => sentinel?.release());
  },
};
