import takeRightWhile from 'lodash/takeRightWhile';

import type {PlayerId} from '../team';
import {isFrontRow} from '../zones';
import {previewEdit} from './edits';
import type {LiberoPartnerEvent, MatchRecord} from './record';
import {enter} from './recording';
import {currentSet, replay} from './replay';

/** Scoring does not wait for this answer, so it counts from when the libero reached the net. */
export function namePartner(
  record: MatchRecord,
  liberoId: PlayerId,
  partnerId: PlayerId,
): MatchRecord {
  const event: LiberoPartnerEvent = {
    type: 'liberoPartner',
    liberoId,
    partnerId,
  };
  const [firstAtNet] = takeRightWhile(
    currentSet(replay(record)).rallies,
    rally => isFrontRow(rally.zonesBefore.indexOf(liberoId) + 1),
  );
  const backdated =
    firstAtNet &&
    previewEdit(record, {kind: 'insert', at: firstAtNet.eventIndex, event});
  return backdated?.dropped.length === 0
    ? backdated.edited
    : enter(record, event);
}
