import {common} from './common';
import {compare} from './compare';
import {history} from './history';
import {home} from './home';
import {lineup} from './lineup';
import {live} from './live';
import {log} from './log';
import {playerPage} from './playerPage';
import {report} from './report';
import {settings} from './settings';
import {setup} from './setup';
import {tactics} from './tactics';
import {team} from './team';

export const en = {
  common,
  compare,
  history,
  home,
  lineup,
  live,
  log,
  playerPage,
  report,
  settings,
  setup,
  tactics,
  team,
} as const;
