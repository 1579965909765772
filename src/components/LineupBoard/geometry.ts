import type {Theme} from 'theme';
import {BACK_ROW, FRONT_ROW} from 'volleyball/zones';

// The board's parts have known sizes, so a drag measures no view.

/** A drop target that is not one of the zones 1 to 6. */
export const BENCH = 0;

export interface Point {
  x: number;
  y: number;
}

export interface BoardGeometry {
  width: number;
  courtHeight: number;
  benchTop: number;
  benchHeight: number;
  /** How far the bench can scroll sideways. */
  overflow: number;
  columns: number;
  tileWidth: number;
  tileHeight: number;
  gap: number;
}

const PROMPT_HEIGHT = 52;
const MIN_COURT_HEIGHT = 136;

function courtHeightIn({isTablet, isShort, height}: Theme): number {
  const share = isTablet ? Math.min(0.35 * height, 360) : 0.29 * height;
  return Math.round(Math.max(MIN_COURT_HEIGHT, isShort ? height - 250 : share));
}

/** A bench too long for its rows scrolls sideways, with half a tile showing to say so. */
export function boardGeometry(
  theme: Theme,
  width: number,
  benchSize: number,
): BoardGeometry {
  const gap = theme.isTablet ? theme.space.sm : 6;
  const minTileWidth = theme.isTablet ? 72 : 62;
  const fitting = Math.max(1, Math.floor((width + gap) / (minTileWidth + gap)));
  const maxRows = theme.isTablet ? 2 : 1;
  const scrolls = benchSize > maxRows * fitting;
  const columns = scrolls ? Math.ceil(benchSize / maxRows) : fitting;
  const pitch = Math.floor((width + gap) / (scrolls ? fitting - 0.5 : fitting));
  const rows = Math.max(1, Math.ceil(benchSize / columns));
  const tileHeight = minTileWidth + (theme.isShort ? 0 : 8);
  const courtHeight = courtHeightIn(theme);
  return {
    width,
    courtHeight,
    benchTop: courtHeight + PROMPT_HEIGHT,
    benchHeight: rows * (tileHeight + gap) - gap,
    overflow: scrolls ? columns * pitch - gap - width : 0,
    columns,
    tileWidth: pitch - gap,
    tileHeight,
    gap,
  };
}

/** A zone, `BENCH`, or null away from both. */
export function targetAt(board: BoardGeometry, {x, y}: Point): number | null {
  'worklet';
  const bottom = board.benchTop + board.benchHeight + PROMPT_HEIGHT;
  if (x < 0 || x >= board.width || y < 0 || y > bottom) {
    return null;
  }
  if (y > board.courtHeight) {
    return BENCH;
  }
  const row = y < board.courtHeight / 2 ? FRONT_ROW : BACK_ROW;
  return row[Math.floor((3 * x) / board.width)];
}

export interface Slot {
  /** The six zones count from 0, and the bench follows them. */
  index: number;
  centre: Point;
}

export function slotAt(
  board: BoardGeometry,
  point: Point,
  scrolled: number,
): Slot | null {
  'worklet';
  const zone = targetAt(board, point);
  if (zone !== null && zone !== BENCH) {
    const middleOf = (at: number, size: number): number =>
      (Math.floor(at / size) + 0.5) * size;
    const x = middleOf(point.x, board.width / 3);
    const y = middleOf(point.y, board.courtHeight / 2);
    return {index: zone - 1, centre: {x, y}};
  }
  const {tileWidth, tileHeight, gap, columns, benchTop} = board;
  const column = Math.floor((point.x + scrolled) / (tileWidth + gap));
  const row = Math.floor((point.y - benchTop) / (tileHeight + gap));
  if (zone === null || row < 0 || column < 0 || column >= columns) {
    return null;
  }
  return {
    index: 6 + row * columns + column,
    centre: {
      x: column * (tileWidth + gap) + tileWidth / 2 - scrolled,
      y: benchTop + row * (tileHeight + gap) + tileHeight / 2,
    },
  };
}
