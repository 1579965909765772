import type {Grouping} from 'volleyball/tactics/groups';
import type {Scope} from 'volleyball/tactics/scope';

export interface RotationParams {
  scope: Scope;
  grouping: Grouping;
  /** Which of the six groups, from 0 in the order of play. */
  index: number;
}
