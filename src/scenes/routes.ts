import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {LineupPlan} from 'volleyball/lineup/plan';
import type {Side} from 'volleyball/scoring';

import type {RotationParams} from './rotation/params';

export type Routes = {
  Home: undefined;
  /** Without an id, each of these three makes a new one. */
  Team: {teamId?: string};
  PlayerForm: {teamId: string; playerId?: string};
  LineupEditor: {teamId: string; lineupId?: string};
  PlayerPage: {playerId: string};
  Lineups: {teamId: string};
  MatchSetup: {teamId?: string};
  /** Chooses the next set's lineup and serve, starts it, and goes back. */
  NextSet: {matchId: string; plan: LineupPlan; firstServe: Side | undefined};
  Live: {matchId: string};
  /** `rallySeq` opens that rally of the set. */
  RallyLog: {matchId: string; setNumber?: number; rallySeq?: number};
  /** Corrects a set's starting lineup or first serve. */
  SetStart: {matchId: string; setNumber: number};
  Report: {matchId: string};
  Tactics: {teamId: string; matchId?: string; lineupId?: string};
  Rotation: RotationParams;
  LineupComparison: {teamId: string; lineupId?: string};
  History: undefined;
  Compare: {teamId?: string};
  Settings: undefined;
};

export type SceneProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
