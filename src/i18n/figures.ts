import {valueOfRate, type Rate} from 'volleyball/stats/rate';

export const NO_VALUE = '–';

export function formatScore(us: number, them: number): string {
  return `${us}–${them}`;
}

/** With a true minus sign, which a screen reader speaks. */
export function formatNumber(value: number): string {
  return value < 0 ? `−${-value}` : String(value);
}

export function formatSigned(value: number): string {
  return value > 0 ? `+${value}` : formatNumber(value);
}

export function formatPercent({count, total}: Rate): string {
  return total === 0
    ? NO_VALUE
    : `${formatNumber(Math.sign(count) * Math.round(Math.abs(100 * count) / total))}%`;
}

/** Empty for a rate over nothing. */
export function formatCounts({count, total}: Rate): string {
  return total === 0 ? '' : `${formatNumber(count)}/${total}`;
}

/** In a narrow column, long counts then wrap at the stroke and not inside a number. */
export function breakable(counts: string): string {
  return counts.replace(/(\d{3})\//, '$1/\u200b');
}

/** "40% 4/10". */
export function formatRate(rate: Rate): string {
  return `${formatPercent(rate)} ${formatCounts(rate)}`.trim();
}

export function formatAverage(rate: Rate): string {
  return valueOfRate(rate)?.toFixed(2) ?? NO_VALUE;
}

/** Joins short facts on one line, leaving out the absent ones. */
export function dotted(
  ...facts: (string | false | null | undefined)[]
): string {
  return facts.filter(Boolean).join(' · ');
}
