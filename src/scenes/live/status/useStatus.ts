import {t} from 'i18n';
import {eventInWords, rallyInWords} from 'i18n/rallies';
import {liberoAtNet, possiblePartners} from 'volleyball/match/libero';
import type {SubstitutionEvent} from 'volleyball/match/record';
import {replay} from 'volleyball/match/replay';
import {dueSubstitutions} from 'volleyball/match/substitutions';
import {entryToTakeBack, redo, takeBack} from 'volleyball/match/undo';
import {playerIn} from 'volleyball/team';

import {type Live} from '../feed';
import {useRecorder, type Recorder} from '../recorder';

export interface Offer {
  label: string;
  /** The accessible name, where the label is too terse. */
  name?: string;
  accept(): void;
}

function undoneInWords({record, match, roster}: Live): string | undefined {
  const removed = record.undone.at(-1);
  const rally = removed && replay(redo(record)).rallies[match.rallies.length];
  if (!rally) {
    return undefined;
  }
  const words = rallyInWords(rally, roster);
  return removed.length > 1
    ? t('live.status.undidWithLater', {rally: words, count: removed.length - 1})
    : t('live.status.undid', {rally: words});
}

function lastEntryInWords({record, set, roster}: Live): string {
  const entry = entryToTakeBack(record);
  if (entry) {
    return eventInWords(entry, roster);
  }
  const rally = set.rallies.at(-1);
  return rally ? rallyInWords(rally, roster) : t('live.status.start');
}

function offerAfterEntry(
  {record, set, roster}: Live,
  recorder: Recorder,
): Offer | null {
  const [due] = dueSubstitutions(set.court, set.plan.substitutions, roster);
  if (due) {
    const event: SubstitutionEvent = {type: 'substitution', ...due};
    return {
      label: t('live.status.planned', {
        on: playerIn(roster, due.inId).number,
        off: playerIn(roster, due.outId).number,
      }),
      name: t('live.status.plannedName', {change: eventInWords(event, roster)}),
      accept: () => recorder.enter(event),
    };
  }
  return (
    entryToTakeBack(record) && {
      label: t('live.takeBack'),
      accept: () => recorder.change(takeBack),
    }
  );
}

/** What just happened, and the one thing that the recorder may want to do about it. */
export function useStatus(live: Live): {words: string; offer: Offer | null} {
  const recorder = useRecorder();
  const {match, set, roster} = live;
  const undone = undoneInWords(live);
  if (undone) {
    const accept = (): void => recorder.change(redo);
    return {words: undone, offer: {label: t('live.redo'), accept}};
  }
  const words = lastEntryInWords(live);
  if (set.winner) {
    const accept = (): void => recorder.showSummary(true);
    return {
      words,
      offer: match.winner ? null : {label: t('live.status.summary'), accept},
    };
  }
  if (
    liberoAtNet(set.court, roster) &&
    possiblePartners(set.court, roster).length > 0
  ) {
    const accept = (): void => recorder.open({name: 'libero'});
    return {
      words: t('live.status.liberoAtNet'),
      offer: {label: t('live.status.whoComesOn'), accept},
    };
  }
  return {words, offer: offerAfterEntry(live, recorder)};
}
