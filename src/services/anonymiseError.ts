import attempt from 'lodash/attempt';
import takeWhile from 'lodash/takeWhile';

import type {FaultCode} from './types';

const FRAME_PREFIX = '    at ';

/**
 * A stack opens with the error's name and message, which may hold anything,
 * lines that look like frames too. So that opening is cut off by its length,
 * and a stack that opens in any other way gives no frames.
 */
function framesOf(thrown: unknown): string[] {
  if (!(thrown instanceof Error)) {
    return [];
  }
  const opening = `${Error.prototype.toString.call(thrown)}\n`;
  const {stack} = thrown;
  if (!stack?.startsWith(opening)) {
    return [];
  }
  return takeWhile(stack.slice(opening.length).split('\n'), line =>
    line.startsWith(FRAME_PREFIX),
  );
}

/**
 * A new error that holds only the code and where the value was thrown or,
 * failing that, where it was reported. Never throws.
 */
export function anonymiseError(code: FaultCode, thrown: unknown): Error {
  const error = new Error(code);
  const frames = attempt(() => framesOf(thrown));
  if (Array.isArray(frames) && frames.length > 0) {
    error.stack = [String(error), ...frames].join('\n');
  }
  return error;
}
