import type {ReactNode} from 'react';
import {View} from 'react-native';

import {PlayerTile} from 'components/PlayerTile';
import {FIXED_BOX_TEXT_SCALE, Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {zoneLabel} from 'i18n/players';
import {useTheme} from 'theme';
import type {RosterPlayer} from 'volleyball/team';

import {TargetLight} from './DragMarks';
import {useStyles} from './styles';
import type {BoardEdits} from './useBoardEdits';
import type {TileDrag} from './useTileDrag';

interface ZoneProps {
  zone: number;
  player: RosterPlayer | null;
  edits: BoardEdits;
  drag: TileDrag;
}

export function Zone({zone, player, edits, drag}: ZoneProps): ReactNode {
  const styles = useStyles();
  const {isTablet, isShort} = useTheme();
  const phoneSize = isShort ? 'small' : 'medium';
  const isSelected = edits.selected?.place === zone;
  return (
    <>
      <Touchable
        aria-label={zoneLabel(zone, player)}
        style={[styles.fill, player?.id === drag.liftedId && styles.away]}
        onPress={() => edits.tap({place: zone, playerId: player?.id ?? null})}>
        {player ? (
          <PlayerTile
            player={player}
            zone={zone}
            size={isTablet ? 'large' : phoneSize}
            selected={isSelected}
          />
        ) : (
          <View style={styles.vacancy}>
            <Text
              variant="display"
              tone="muted"
              maxFontSizeMultiplier={FIXED_BOX_TEXT_SCALE}>
              {zone}
            </Text>
            {isSelected && <View style={styles.light} />}
          </View>
        )}
      </Touchable>
      {drag.liftedId !== null && (
        <TargetLight
          drag={drag}
          place={zone}
          refuses={!edits.allows(drag.liftedId, zone)}
        />
      )}
    </>
  );
}
