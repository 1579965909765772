import {t} from 'i18n';
import {live as words} from 'i18n/en/live';
import type {
  MatchEvent,
  MatchRecord,
  RallyEvent,
  SetStartEvent,
} from 'volleyball/match/record';
import {replay} from 'volleyball/match/replay';
import {
  endingTag,
  fitsServingSide,
  PLAY_MEANINGS,
  type Tag,
} from 'volleyball/match/tags';
import type {Rally} from 'volleyball/match/replayed';
import {isFrontRow} from 'volleyball/zones';

import {club, firstSix, team} from '../../../dev/demo/club';
import type {LiveScreen} from './LiveScreen';

const tileOf = (number: number) =>
  new RegExp(`^(Zone \\d, )?${number} (?!.* for )`);

/** Enters a whole match through the screens, by the shortest way there is for each entry. */
export class Recorder {
  rallyTaps = 0;
  /** Replace it to measure the key that awards each point. */
  pressForPoint = (name: string, _rally: Rally) => this.live.press(name);
  private readonly match;

  constructor(
    private readonly live: LiveScreen,
    private readonly record: MatchRecord,
  ) {
    this.match = replay(record);
  }

  private get coach() {
    return this.live.coach;
  }

  /** From Home, with only the squad and its first lineup stored, to the report. */
  async enterMatch() {
    const {rosterSnapshot, events, bestOf} = this.record;
    const {plan, firstServe} = events[0] as SetStartEvent;
    const players = rosterSnapshot.map(player => ({
      ...player,
      teamId: team.id,
      active: true,
    }));
    // Hundreds of glides would only slow the run.
    await this.coach.page.emulateMedia({reducedMotion: 'reduce'});
    await this.coach.open({
      club: {...club, players, lineups: [{...firstSix, ...plan}]},
    });
    await this.coach.tap('New match');
    await this.coach.field('Opponent').fill(this.record.opponent);
    await this.coach.tap(
      t(`setup.serves.${firstServe}`),
      `Best of ${bestOf}`,
      'Start',
    );
    await this.live.expectScore(0, 0);
    for (let index = 1; index < events.length; index++) {
      await this.enterEvent(index);
    }
  }

  async enterEvent(index: number) {
    const event = this.record.events[index];
    if (event.type === 'rally') {
      const rally = this.match.rallies.find(
        ({eventIndex}) => eventIndex === index,
      );
      await this.enterRally(event, rally);
      await this.live.expectScore(rally.scoreUs, rally.scoreThem);
    } else {
      await this.enterInterruption(event);
      await this.coach.sheet.waitFor({state: 'detached'});
    }
  }

  private player(id: string) {
    return this.match.roster.get(id);
  }

  private enterInterruption(event: MatchEvent) {
    switch (event.type) {
      case 'setStart':
        return this.startSet(event);
      case 'timeout':
        return this.inSheet('Timeout', t(`log.entry.timeout.${event.side}`));
      case 'substitution':
        return this.inSheet(
          'Substitution',
          ...[event.outId, event.inId].map(id =>
            tileOf(this.player(id).number),
          ),
        );
      case 'correction':
        return this.inSheet(
          'More',
          'Set rotation and serve',
          t(`setup.serves.${event.serving}`),
          new RegExp(`^Rotation ${event.rotation}`),
          'Save',
        );
      default:
        throw new Error(`No way to enter ${event.type}.`);
    }
  }

  private async inSheet(key: string, ...names: (string | RegExp)[]) {
    await this.live.press(key);
    await this.coach.tapInSheet(...names);
  }

  private async startSet({plan, firstServe}: SetStartEvent) {
    await this.coach.tap('Change lineup', t(`setup.serves.${firstServe}`));
    for (const [index, id] of plan.zones.entries()) {
      const {number} = this.player(id);
      if ((await this.live.numbersOnCourt())[index] !== number) {
        await this.coach.tap(tileOf(number), new RegExp(`^Zone ${index + 1},`));
      }
    }
    await this.coach.tap('Start set');
    await this.coach.control('Point us').waitFor();
  }

  /** A scouted file shows only that a libero served, so the plan is set when that first happens. */
  private async makeServer(serverId: string, rally: Rally) {
    const {number, position} = this.player(serverId);
    const covered = this.player(rally.zonesBefore[0]).number;
    await this.inSheet(
      'More',
      'Libero',
      'Change the plan for this set',
      'No libero',
    );
    if (position === 'libero') {
      await this.coach.tapInSheet(new RegExp(`^Libero ${number} `));
      const covers = this.coach.sheet.getByRole('checkbox', {checked: true});
      while ((await covers.count()) > 0) {
        await covers.first().tap();
      }
      await this.coach.tapInSheet(
        new RegExp(`^Covers ${covered} `),
        new RegExp(`^Serves for ${covered} `),
      );
    }
    await this.coach.tapInSheet('Save');
    await this.coach.sheet.waitFor({state: 'detached'});
  }

  private async enterRally({winner}: RallyEvent, rally: Rally) {
    let shown = await this.live.numbersOnCourt();
    const serverId =
      rally.actions.find(({kind}) => kind === 'serve')?.playerId ??
      rally.onCourt[0];
    const mayServe =
      serverId === rally.onCourt[0] ||
      this.player(serverId).position === 'libero';
    if (
      rally.servingSide === 'us' &&
      mayServe &&
      shown[0] !== this.player(serverId).number
    ) {
      await this.makeServer(serverId, rally);
      shown = await this.live.numbersOnCourt();
    }

    let pointKey = t(`live.point.${winner}`);
    for (const tag of rally.tags) {
      const key = await this.prepareTag(tag, rally, shown);
      if (key && tag === endingTag(rally.tags)) {
        pointKey = key;
      } else if (key) {
        await this.press(key);
      }
    }
    this.rallyTaps += 1;
    await this.pressForPoint(pointKey, rally);
  }

  private press(name: string | RegExp) {
    this.rallyTaps += 1;
    return this.live.press(name);
  }

  /** Does all but press the tag's quick key, which it returns if there is one to press. */
  private async prepareTag({play, by}: Tag, rally: Rally, shown: number[]) {
    const key = fitsServingSide(play, rally.servingSide) && words.key[play];
    if (by === null) {
      return key;
    }
    const {kind} = PLAY_MEANINGS[play];
    const {number} = this.player(by);
    const zone = shown.indexOf(number) + 1;
    const setters = this.record.rosterSnapshot.filter(
      player => player.position === 'setter' && shown.includes(player.number),
    );
    const isServer =
      kind === 'serve' && zone === 1 && rally.servingSide === 'us';
    if (isServer) {
      return key;
    }
    const quickKey =
      play === 'goodSet' ? words.key.set : kind !== 'serve' && key;
    if (
      quickKey &&
      kind === 'set' &&
      setters.length === 1 &&
      setters[0].id === by
    ) {
      return quickKey;
    }
    if (quickKey && (kind === 'block' ? isFrontRow(zone) : zone > 0)) {
      await this.press(new RegExp(`^Zone ${zone},`));
      return quickKey;
    }
    const sideline = this.coach.page.locator(
      `[aria-label^="Off court, ${number} "]`,
    );
    if (quickKey && kind !== 'block' && (await sideline.count()) > 0) {
      this.rallyTaps += 1;
      await sideline.tap({force: true});
      return quickKey;
    }
    await this.useTagSheet({play, by}, rally, zone);
    return null;
  }

  private async useTagSheet({play, by}: Tag, rally: Rally, zone: number) {
    const {kind, outcome, grade} = PLAY_MEANINGS[play];
    const {number, position} = this.player(by);
    const isBenched =
      zone === 0 && position !== 'libero' && !rally.zonesBefore.includes(by);
    const taps = [
      t(`live.tag.kind.${kind}`),
      isBenched && 'Someone on the bench',
      tileOf(number),
      grade === undefined
        ? t(`live.tag.result.${outcome}`)
        : new RegExp(`^Grade ${grade}`),
      isBenched && 'No substitution',
    ].filter(Boolean);
    this.rallyTaps += 1 + taps.length;
    await this.inSheet('Tag…', ...taps);
    await this.coach.sheet.waitFor({state: 'detached'});
  }
}
