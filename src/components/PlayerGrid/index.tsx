import type {ReactNode} from 'react';

import {Court} from 'components/Court';
import {Row} from 'components/Layout';
import {PlayerTile} from 'components/PlayerTile';
import {Touchable} from 'components/Touchable';
import {playerLabel, zoneLabel} from 'i18n/players';
import {makeStyles} from 'theme';
import {playerIn, type PlayerId, type Roster} from 'volleyball/team';

const useStyles = makeStyles(({space}) => ({
  court: {height: 112 + 4 * space.sm},
  inZone: {flex: 1},
  loose: {width: 76, height: 54},
}));

interface PickProps {
  roster: Roster;
  selectedId?: PlayerId;
  onPick(playerId: PlayerId): void;
}

function PickableTile({
  playerId,
  zone,
  roster,
  selectedId,
  onPick,
}: PickProps & {playerId: PlayerId; zone?: number}): ReactNode {
  const styles = useStyles();
  const player = playerIn(roster, playerId);
  const selected = playerId === selectedId;
  return (
    <Touchable
      aria-label={zone ? zoneLabel(zone, player) : playerLabel(player)}
      selected={selected}
      style={zone ? styles.inZone : styles.loose}
      onPress={() => onPick(playerId)}>
      <PlayerTile
        player={player}
        zone={zone}
        size="small"
        selected={selected}
      />
    </Touchable>
  );
}

/** Players to choose one from, as rows of tiles. */
export function PlayerGrid({
  playerIds,
  ...pick
}: PickProps & {playerIds: readonly PlayerId[]}): ReactNode {
  return (
    <Row wrap>
      {playerIds.map(id => (
        <PickableTile key={id} playerId={id} {...pick} />
      ))}
    </Row>
  );
}

/** Six players to choose one from, where they stand. */
export function PlayerCourt({
  zones,
  ...pick
}: PickProps & {zones: readonly PlayerId[]}): ReactNode {
  const styles = useStyles();
  return (
    <Court
      style={styles.court}
      renderZone={zone => (
        <PickableTile playerId={zones[zone - 1]} zone={zone} {...pick} />
      )}
    />
  );
}
