/** Throw from it to cancel the work. */
export type OnProgress = (done: number, total: number) => void;

const BATCH_SIZE = 10;
const MS_BETWEEN_PAUSES = 40;

/** Works through `total` items, pausing so that progress is drawn and Cancel is heard. */
export async function inBatches(
  total: number,
  onProgress: OnProgress,
  work: (start: number, end: number) => void | Promise<void>,
): Promise<void> {
  let pausedAt = Date.now();
  for (let start = 0; start < total; start += BATCH_SIZE) {
    onProgress(start, total);
    await work(start, Math.min(start + BATCH_SIZE, total));
    if (Date.now() - pausedAt > MS_BETWEEN_PAUSES) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      pausedAt = Date.now();
    }
  }
  onProgress(total, total);
}
