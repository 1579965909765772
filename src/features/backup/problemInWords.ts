import {MAX_BACKUP_BYTES, MEGABYTE} from 'data/backup/format';
import type {BackupProblem, Place} from 'data/backup/problem';
import {MAX_TEAMS} from 'data/schemas/club';
import {t} from 'i18n';
import {formatDay} from 'i18n/days';
import {MAX_LINEUPS_PER_TEAM} from 'volleyball/lineup/plan';
import {MAX_TAGS_PER_RALLY} from 'volleyball/match/tags';

export const LIMITS = {
  megabytes: MAX_BACKUP_BYTES / MEGABYTE,
  teams: MAX_TEAMS,
  lineups: MAX_LINEUPS_PER_TEAM,
  tags: MAX_TAGS_PER_RALLY,
};

function placeInWords({part, name, date}: Place): string {
  return t(`settings.place.${part}`, {name, day: date ? formatDay(date) : ''});
}

export function problemInWords(problem: BackupProblem): string {
  if (!('place' in problem)) {
    return t(`settings.fileProblem.${problem.cause}`, LIMITS);
  }
  return t('settings.inconsistent', {
    place: placeInWords(problem.place),
    fault:
      problem.cause === 'badField'
        ? t('settings.badField', {field: problem.field})
        : t(`settings.fault.${problem.cause}`, LIMITS),
  });
}
