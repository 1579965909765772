import {otherSide} from '../scoring';
import type {SetStartEvent} from './record';
import type {MatchSet} from './replayed';

/** By default a set starts as the last one did, with the other side serving. */
export function nextSetStart({
  lineup,
  plan,
  startServe,
}: MatchSet): SetStartEvent {
  return {type: 'setStart', firstServe: otherSide(startServe), lineup, plan};
}
