import type {ReactNode} from 'react';

import {Chip} from 'components/Chip';
import type {Option} from 'components/Choice';
import {Labelled} from 'components/Labelled';
import {Row} from 'components/Layout';
import {PositionBadge} from 'components/PositionBadge';
import {playerLabel, shortLabelIn} from 'i18n/players';
import {playerIn, type PlayerId, type Roster} from 'volleyball/team';

/** Players as chips, in shirt order. `nameOf` tells a screen reader what choosing one means. */
export function playerOptions(
  ids: readonly PlayerId[],
  roster: Roster,
  nameOf: (player: string) => string,
): Option<PlayerId>[] {
  return ids
    .map(id => playerIn(roster, id))
    .sort((a, b) => a.number - b.number)
    .map(player => ({
      value: player.id,
      label: shortLabelIn(roster, player.id),
      name: nameOf(playerLabel(player)),
      leading: <PositionBadge position={player.position} />,
    }));
}

interface PlayerChoicesProps {
  label: string;
  options: Option<PlayerId>[];
  chosen: readonly PlayerId[];
  error?: string;
  onToggle(playerId: PlayerId): void;
}

/** A form field in which several players can be chosen. */
export function PlayerChoices({
  label,
  options,
  chosen,
  error,
  onToggle,
}: PlayerChoicesProps): ReactNode {
  return (
    <Labelled label={label} error={error}>
      <Row wrap role="group" aria-label={label}>
        {options.map(({value, name, ...chip}) => (
          <Chip
            key={value}
            role="checkbox"
            aria-label={name}
            selected={chosen.includes(value)}
            onPress={() => onToggle(value)}
            {...chip}
          />
        ))}
      </Row>
    </Labelled>
  );
}
