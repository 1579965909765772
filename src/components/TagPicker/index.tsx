import {useState, type ReactNode} from 'react';

import {Button} from 'components/Button';
import {Choice, type Option} from 'components/Choice';
import {Labelled} from 'components/Labelled';
import {Stack} from 'components/Layout';
import {PlayerCourt, PlayerGrid} from 'components/PlayerGrid';
import {t} from 'i18n';
import type {CourtState} from 'volleyball/match/court';
import {isBenched} from 'volleyball/match/doubts';
import {
  PLAY_MEANINGS,
  PLAYS,
  TAG_KINDS,
  type Play,
  type Tag,
  type TagKind,
} from 'volleyball/match/tags';
import type {PlayerId, Roster} from 'volleyball/team';

interface Draft {
  kind?: TagKind;
  play?: Play;
  playerId?: PlayerId;
}

interface TagPickerProps {
  court: Pick<CourtState, 'zones' | 'onCourt'>;
  roster: Roster;
  playerId?: PlayerId;
  onTag(tag: Tag): void;
}

function outcomeOptions(kind: TagKind | undefined): Option<Play>[] {
  // Until an action is chosen, an attack's outcomes hold the place, dimmed.
  return PLAYS.filter(
    play => PLAY_MEANINGS[play].kind === (kind ?? 'attack'),
  ).map(play => {
    const {outcome, grade} = PLAY_MEANINGS[play];
    const result = t(`live.tag.result.${outcome}`);
    return {
      value: play,
      label:
        grade === undefined ? result : t('live.tag.graded', {grade, result}),
      disabled: !kind,
    };
  });
}

/** Action, player and outcome. It hands over the tag as soon as all three are chosen. */
export function TagPicker({
  court,
  roster,
  playerId,
  onTag,
}: TagPickerProps): ReactNode {
  const [draft, setDraft] = useState<Draft>({playerId});
  const [showsBench, setShowsBench] = useState(false);
  const offCourt = [...roster.keys()].filter(id => !court.onCourt.includes(id));
  const offered = offCourt.filter(
    id => showsBench || !isBenched(id, court.zones, roster),
  );

  function choose(change: Draft): void {
    const next = {...draft, ...change};
    if (next.kind === 'opponentError') {
      onTag({play: 'opponentError', by: null});
    } else if (next.play && next.playerId) {
      onTag({play: next.play, by: next.playerId});
    } else {
      setDraft(next);
    }
  }

  const pick = {
    roster,
    selectedId: draft.playerId,
    onPick: (id: PlayerId) => choose({playerId: id}),
  };

  return (
    <>
      <Choice
        label={t('live.tag.action')}
        options={TAG_KINDS.map(value => ({
          value,
          label: t(`live.tag.kind.${value}`),
        }))}
        value={draft.kind}
        onChange={kind => choose({kind, play: undefined})}
      />
      <Labelled label={t('live.tag.player')}>
        <Stack>
          <PlayerCourt zones={court.onCourt} {...pick} />
          <PlayerGrid playerIds={offered} {...pick} />
          {offered.length < offCourt.length && (
            <Button
              label={t('live.tag.showBench')}
              onPress={() => setShowsBench(true)}
            />
          )}
        </Stack>
      </Labelled>
      <Choice
        label={t('live.tag.outcome')}
        options={outcomeOptions(draft.kind)}
        value={draft.play}
        onChange={play => choose({play})}
      />
    </>
  );
}
