import {createContext, useContext} from 'react';
import {shallowEqual} from 'react-redux';

import {useAppSelector} from 'data/hooks/redux';
import {selectRecord} from 'data/redux/selectors';
import type {QuickTap} from 'volleyball/match/quickEntry';
import type {MatchEvent, MatchRecord} from 'volleyball/match/record';
import {currentSet, replay} from 'volleyball/match/replay';
import type {MatchSet, ReplayedMatch} from 'volleyball/match/replayed';
import type {Tag} from 'volleyball/match/tags';
import type {Side} from 'volleyball/scoring';
import type {PlayerId, Roster} from 'volleyball/team';

export type OpenSheet =
  | {name: 'tag'; playerId?: PlayerId}
  | {name: 'substitution'; missedId?: PlayerId}
  /** `tagged` already ends the rally, and the recorder has now given another ending. */
  | {name: 'conflict'; tagged: Tag; winner: Side; tag?: Tag}
  | {
      name:
        'timeout' | 'libero' | 'formation' | 'rotation' | 'menu' | 'abandon';
    };

/** What the parts of the live screen can do. It keeps its identity, so it renders nothing again. */
export interface Recorder {
  matchId: string;
  tap(tap: QuickTap): void;
  point(winner: Side): void;
  /** Changes the match, drops a half-entered tag and closes any sheet. */
  change(step: (record: MatchRecord) => MatchRecord): void;
  enter(event: MatchEvent): void;
  openTagSheet(): void;
  open(sheet: OpenSheet): void;
  close(): void;
  showSummary(isShown: boolean): void;
}

export interface Live {
  record: MatchRecord;
  match: ReplayedMatch;
  set: MatchSet;
  roster: Roster;
}

export const RecorderContext = createContext<Recorder | null>(null);
export const WaitingContext = createContext<QuickTap | null>(null);

export function useRecorder(): Recorder {
  return useContext(RecorderContext) as Recorder;
}

/** A part renders again only when what it picks from the match has changed. */
export function useLive<Picked>(pick: (live: Live) => Picked): Picked {
  const {matchId} = useRecorder();
  return useAppSelector(state => {
    // The screen is mounted only while its match is in the store.
    const record = selectRecord(state, matchId) as MatchRecord;
    const match = replay(record);
    return pick({record, match, set: currentSet(match), roster: match.roster});
  }, shallowEqual);
}

export function useWholeLive(): Live {
  return useLive(live => live);
}
