import {impliedPlayer} from 'volleyball/match/rally';
import type {MatchSet} from 'volleyball/match/replayed';
import type {Play, Tag} from 'volleyball/match/tags';
import type {Side} from 'volleyball/scoring';
import {playerIn, type PlayerId, type Roster} from 'volleyball/team';
import {FRONT_ROW} from 'volleyball/zones';

import type {Random} from './random';

/** Invents every touch of a rally with the given winner. */
export function inventTags(
  random: Random,
  winner: Side,
  set: MatchSet,
  roster: Roster,
): Tag[] {
  const {onCourt, serving} = set.court;
  const isWon = winner === 'us';
  const positionOf = (id: PlayerId): string => playerIn(roster, id).position;
  const blockers = FRONT_ROW.map(zone => onCourt[zone - 1]);
  const hitters = blockers.filter(id => positionOf(id) !== 'setter');
  const passers = onCourt.filter(id =>
    ['outside', 'libero'].includes(positionOf(id)),
  );
  const by = (play: Play, among: PlayerId[]): Tag => ({
    play,
    by: random.pick(among.length > 0 ? among : onCourt),
  });
  const implied = (play: Play): Tag[] => {
    const id = impliedPlayer(play, set, roster);
    return id ? [{play, by: id, implied: true}] : [];
  };
  const attack = (play: Play): Tag[] => [...implied('set'), by(play, hitters)];
  const opponentError: Tag = {play: 'opponentError', by: null};

  if (random.chance(0.15)) {
    return serving === 'us'
      ? implied(isWon ? 'ace' : 'serveError')
      : [isWon ? opponentError : by('passError', passers)];
  }

  const tags: Tag[] = [];
  if (serving === 'them') {
    const likelier = isWon ? 'pass3' : 'pass1';
    const grades: Play[] = ['pass3', 'pass2', 'pass2', 'pass1', likelier];
    tags.push(by(random.pick(grades), passers));
  }
  const endsWithOurAttack = random.chance(isWon ? 0.68 : 0.28);
  if (serving === 'them' && !endsWithOurAttack) {
    tags.push(...attack('attack'));
  }
  while (random.chance(0.15)) {
    tags.push(...attack('attack'));
  }
  if (endsWithOurAttack) {
    return [...tags, ...attack(isWon ? 'kill' : 'attackError')];
  }
  if (random.chance(0.3)) {
    return [...tags, by(isWon ? 'block' : 'blockError', blockers)];
  }
  return isWon ? [...tags, opponentError] : tags;
}
