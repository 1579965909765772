import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactNode} from 'react';

import {t} from 'i18n';
import {eventInWords} from 'i18n/rallies';
import type {Routes} from 'scenes/routes';
import {isBenched} from 'volleyball/match/doubts';
import {setBefore, type Edit} from 'volleyball/match/edits';
import {matchLog, type LogEntry} from 'volleyball/match/log';
import type {MatchRecord} from 'volleyball/match/record';
import {replay} from 'volleyball/match/replay';
import type {PlayerId} from 'volleyball/team';

import {useCorrection} from './useCorrection';

export interface OpenRally {
  /** The rally's index among the events. */
  at: number;
  step: 'rally' | 'substitution' | 'rotation';
  missedId?: PlayerId;
}

export interface RallyLog {
  setNumber: number;
  /** The set's entries, latest first. */
  entries: LogEntry[];
  open: OpenRally | null;
  review: ReactNode;
  showSet(setNumber: number): void;
  setOpen(open: OpenRally | null): void;
  openEntry(entry: LogEntry): void;
  propose(edit: Edit, warning?: string): void;
}

/** Tagging a bench player leads on to the substitution that seems to have been missed. */
function stepAfter(record: MatchRecord, edit: Edit): OpenRally | null {
  if (edit.kind !== 'replace' || edit.event.type !== 'rally') {
    return null;
  }
  const {zones} = setBefore(record, edit.at).court;
  const missedId = edit.event.tags
    .map(tag => tag.by)
    .find(id => isBenched(id, zones, replay(record).roster));
  return missedId ? {at: edit.at, step: 'substitution', missedId} : null;
}

export function useRallyLog(
  record: MatchRecord,
  params: Routes['RallyLog'],
): RallyLog {
  const navigation = useNavigation();
  const {sets, roster} = replay(record);
  const [chosenSet, showSet] = useState(params.setNumber ?? sets.length);
  const setNumber = Math.min(chosenSet, sets.length);
  const [open, setOpen] = useState((): OpenRally | null => {
    const rally = sets[setNumber - 1].rallies.find(
      ({seq}) => seq === params.rallySeq,
    );
    return rally ? {at: rally.eventIndex, step: 'rally'} : null;
  });
  const {review, propose} = useCorrection(record, edit =>
    setOpen(stepAfter(record, edit)),
  );
  const entries = useMemo(
    () =>
      matchLog(record)
        .filter(({set}) => set.number === setNumber)
        .reverse(),
    [record, setNumber],
  );

  function openEntry({event, eventIndex: at}: LogEntry): void {
    if (event.type === 'rally') {
      setOpen({at, step: 'rally'});
    } else if (event.type === 'setStart') {
      navigation.navigate('SetStart', {matchId: record.id, setNumber});
    } else {
      propose(
        {kind: 'remove', at},
        t('log.removeMessage', {entry: eventInWords(event, roster)}),
      );
    }
  }

  return {
    setNumber,
    entries,
    open,
    review,
    showSet,
    setOpen,
    openEntry,
    propose,
  };
}
