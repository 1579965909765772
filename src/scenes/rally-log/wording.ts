import {t} from 'i18n';
import {formatScore} from 'i18n/figures';
import {eventInWords, tagInWords} from 'i18n/rallies';
import type {Doubt} from 'volleyball/match/doubts';
import type {LogEntry} from 'volleyball/match/log';
import type {EventProblem} from 'volleyball/match/problems';
import type {Roster} from 'volleyball/team';

export function doubtInWords(
  {rally, tag, reason}: Doubt,
  roster: Roster,
): string {
  return t(`log.doubt.${reason}`, {
    tag: tagInWords(tag, roster),
    served: t(`log.served.${rally.servingSide}`),
  });
}

function reasonInWords(reason: EventProblem): string {
  switch (reason) {
    case 'matchOver':
    case 'noSetInPlay':
      return t('log.review.reason.setOver');
    case 'notOnCourt':
    case 'alreadyOnCourt':
    case 'liberoInFront':
    case 'secondLibero':
      return t(`log.review.reason.${reason}`);
    default:
      return t('log.review.reason.other');
  }
}

export function droppedInWords(
  {event, score}: LogEntry,
  reason: EventProblem,
  roster: Roster,
): string {
  return t('log.review.droppedEntry', {
    score: formatScore(score.us, score.them),
    entry: eventInWords(event, roster),
    reason: reasonInWords(reason),
  });
}
