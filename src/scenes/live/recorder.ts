import {createContext, useContext} from 'react';

import type {QuickTap} from 'volleyball/match/quickEntry';
import type {MatchEvent, MatchRecord} from 'volleyball/match/record';
import type {Tag} from 'volleyball/match/tags';
import type {Side} from 'volleyball/scoring';
import type {PlayerId} from 'volleyball/team';

import type {Feed} from './feed';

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
  feed: Feed;
  /** Brings the feed up to the store. */
  catchUp(): void;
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

export const RecorderContext = createContext<Recorder | null>(null);

export function useRecorder(): Recorder {
  return useContext(RecorderContext) as Recorder;
}
