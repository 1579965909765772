import type {MatchEvent} from 'volleyball/match/record';
import type {Rally} from 'volleyball/match/replayed';
import {endingTag, type Tag} from 'volleyball/match/tags';
import {playerIn, type PlayerId, type Roster} from 'volleyball/team';

import {dotted, formatScore} from './figures';
import {t} from './index';
import {briefLabelIn} from './players';

/** "9 Kim kill". */
export function tagInWords({play, by}: Tag, roster: Roster): string {
  const words = t(`log.play.${play}`);
  return by === null ? words : `${briefLabelIn(roster, by)} ${words}`;
}

/** "9 kill". */
export function tagInBrief({play, by}: Tag, roster: Roster): string {
  const words = t(`log.play.${play}`);
  return by === null ? words : `${playerIn(roster, by).number} ${words}`;
}

function endingInWords(
  {tags, winner}: Pick<Rally, 'tags' | 'winner'>,
  roster: Roster,
): string {
  const ending = endingTag(tags);
  return ending ? tagInWords(ending, roster) : t(`log.point.${winner}`);
}

/** "15–12 · 9 Kim kill". */
export function rallyInWords(rally: Rally, roster: Roster): string {
  const score = formatScore(rally.scoreUs, rally.scoreThem);
  return dotted(score, endingInWords(rally, roster));
}

export function eventInWords(event: MatchEvent, roster: Roster): string {
  const named = (id: PlayerId): string => briefLabelIn(roster, id);
  switch (event.type) {
    case 'setStart':
      return t('log.entry.setStart');
    case 'rally':
      return t('log.entry.rally', {words: endingInWords(event, roster)});
    case 'substitution':
      return t('log.entry.substitution', {
        on: named(event.inId),
        off: named(event.outId),
      });
    case 'liberoChange':
      return event.plan?.covers.length
        ? t('log.entry.liberoCovers', {
            libero: named(event.plan.liberoId),
            covered: event.plan.covers.map(named).join(', '),
          })
        : t('log.entry.liberoOff');
    case 'liberoPartner':
      return t('log.entry.liberoPartner', {
        libero: named(event.liberoId),
        partner: named(event.partnerId),
      });
    case 'timeout':
      return dotted(t(`log.entry.timeout.${event.side}`), event.note);
    case 'correction':
      return t('log.entry.correction', {
        rotation: event.rotation,
        served: t(`log.served.${event.serving}`),
      });
  }
}
