import type {ReactNode, Ref} from 'react';
import Svg, {G, Rect} from 'react-native-svg';

import {t} from 'i18n';
import {dotted} from 'i18n/figures';
import {liberoInWords, changeInWords, timingInWords} from 'i18n/lineups';
import {labelIn} from 'i18n/players';
import {colors} from 'theme/colors';
import type {LineupPlan} from 'volleyball/lineup/plan';
import {sixRotations} from 'volleyball/lineup/rotations';
import {systemOf} from 'volleyball/lineup/system';
import type {Side} from 'volleyball/scoring';
import type {Roster} from 'volleyball/team';

import {COURT_PITCH, COURT_WIDTH, PictureCourt} from './PictureCourt';
import {Words} from './Words';

const PAGE_WIDTH = 600;
const MARGIN = 24;
const COURTS_TOP = 96;
const ORDER_TOP = COURTS_TOP + 3 * COURT_PITCH + 20;
const LINE = 23;
const NOTES_TOP = ORDER_TOP + 4.5 * LINE;
const ACROSS = {x: MARGIN, room: PAGE_WIDTH - 2 * MARGIN};
/** Roman, as on a score sheet, so that no turn is taken for a shirt number. */
const TURNS = ['I', 'II', 'III', 'IV', 'V', 'VI'];

export interface PictureSubject {
  name: string;
  teamName: string | undefined;
  plan: LineupPlan;
  roster: Roster;
  serving: Side;
}

function inColumn(column: number, top: number): string {
  return `translate(${MARGIN + column * (COURT_WIDTH + MARGIN)} ${top})`;
}

/** The six rotations and the serving order, dark on white so that it prints. */
export function LineupPicture({
  ref,
  width,
  name,
  teamName,
  plan,
  roster,
  serving,
}: PictureSubject & {ref: Ref<Svg>; width: number}): ReactNode {
  const rotations = sixRotations(plan, roster);
  const notes = [
    liberoInWords(plan.libero, roster),
    ...plan.substitutions.map(change =>
      dotted(changeInWords(change, roster), timingInWords(change, roster)),
    ),
  ].filter(Boolean);
  const pageHeight = Math.ceil(NOTES_TOP + notes.length * LINE + MARGIN);
  const subtitle = dotted(
    systemOf(plan, roster),
    t(`lineup.rotations.side.${serving}`),
    teamName,
  );
  return (
    <Svg
      ref={ref}
      width={width}
      height={Math.floor((width * pageHeight) / PAGE_WIDTH)}
      viewBox={`0 0 ${PAGE_WIDTH} ${pageHeight}`}
      preserveAspectRatio="xMidYMin slice">
      <Rect width={PAGE_WIDTH} height={pageHeight} fill={colors.text} />
      <Rect width={PAGE_WIDTH} height={8} fill={colors.us} />
      <Words {...ACROSS} text={name} y={52} size={28} weight="black" />
      <Words {...ACROSS} text={subtitle} y={77} size={16} weight="medium" />
      {rotations[serving].map((rotation, index) => (
        <G
          key={index}
          transform={inColumn(
            index % 2,
            COURTS_TOP + Math.floor(index / 2) * COURT_PITCH,
          )}>
          <PictureCourt rotation={rotation} roster={roster} />
        </G>
      ))}
      <Words
        {...ACROSS}
        text={t('lineup.picture.order')}
        y={ORDER_TOP}
        size={18}
        weight="black"
      />
      {rotations.us.map(({court}, index) => (
        <G
          key={index}
          transform={inColumn(
            Math.floor(index / 3),
            ORDER_TOP + (1 + (index % 3)) * LINE,
          )}>
          <Words
            text={TURNS[index]}
            x={0}
            y={2}
            size={16}
            room={30}
            color={colors.us}
          />
          <Words
            text={labelIn(roster, court.onCourt[0])}
            x={32}
            y={2}
            size={16}
            room={COURT_WIDTH - 32}
          />
        </G>
      ))}
      {notes.map((note, index) => (
        <Words
          {...ACROSS}
          key={index}
          text={note}
          y={NOTES_TOP + index * LINE}
          size={14}
          weight="medium"
        />
      ))}
      <Words
        {...ACROSS}
        text={t('common.appName')}
        anchor="end"
        x={PAGE_WIDTH - MARGIN}
        y={pageHeight - 18}
        size={13}
        weight="black"
        color={colors.us}
      />
    </Svg>
  );
}
