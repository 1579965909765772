import type {ReactNode} from 'react';
import {G, Rect} from 'react-native-svg';

import {t} from 'i18n';
import {dotted} from 'i18n/figures';
import {changesByNumber, rotationFacts} from 'i18n/lineups';
import {colors, positionColors} from 'theme/colors';
import type {PlannedRotation} from 'volleyball/lineup/rotations';
import {playerIn, type Roster, type RosterPlayer} from 'volleyball/team';
import {BACK_ROW, FRONT_ROW} from 'volleyball/zones';

import {Words} from './Words';

const TILE = {width: 86, height: 54};
const GAP = 3;
const NET_TOP = 25;

export const COURT_WIDTH = 3 * TILE.width + 2 * GAP;
export const COURT_PITCH = 180;

function Tile({player}: {player: RosterPlayer}): ReactNode {
  const {fill, text: color} = positionColors[player.position];
  const room = TILE.width - 6;
  const centred = {x: TILE.width / 2, anchor: 'middle', room, color} as const;
  return (
    <>
      <Rect {...TILE} rx={7} fill={fill} stroke={color} strokeWidth={0.75} />
      <Words
        {...centred}
        text={String(player.number)}
        y={30}
        size={26}
        weight="black"
      />
      <Words {...centred} text={player.name} y={46} size={13} />
      <Words
        {...centred}
        text={t(`common.positionLetters.${player.position}`)}
        anchor="end"
        x={TILE.width - 5}
        y={13}
        size={10}
      />
    </>
  );
}

interface PictureCourtProps {
  rotation: PlannedRotation;
  roster: Roster;
}

export function PictureCourt({rotation, roster}: PictureCourtProps): ReactNode {
  const {court, changes} = rotation;
  const tileAt = (row: number, column: number): string =>
    `translate(${column * (TILE.width + GAP)} ${NET_TOP + 2 * GAP + row * (TILE.height + GAP)})`;
  return (
    <>
      <Words
        text={t('common.rotation', {number: court.rotation})}
        x={0}
        y={18}
        size={18}
        room={110}
        weight="black"
      />
      <Words
        text={changesByNumber(changes, roster)}
        anchor="end"
        x={COURT_WIDTH}
        y={18}
        size={14}
        room={COURT_WIDTH - 110}
        color={colors.us}
      />
      <Rect y={NET_TOP} width={COURT_WIDTH} height={GAP} fill={colors.ink} />
      {[FRONT_ROW, BACK_ROW].flatMap((zones, row) =>
        zones.map((zone, column) => (
          <G key={zone} transform={tileAt(row, column)}>
            <Tile player={playerIn(roster, court.onCourt[zone - 1])} />
          </G>
        )),
      )}
      <Words
        text={dotted(...rotationFacts(rotation))}
        x={0}
        y={160}
        size={14}
        room={COURT_WIDTH}
        weight="medium"
      />
    </>
  );
}
