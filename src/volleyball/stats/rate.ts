/** A rate keeps its counts, so that it can be shown with them and summed. */
export interface Rate {
  count: number;
  total: number;
}

/** Null for a rate over nothing. */
export function valueOfRate({count, total}: Rate): number | null {
  return total === 0 ? null : count / total;
}

/** Adds up records of counts, field by field. */
export function sumCounts<Counts extends Record<keyof Counts, number>>(
  zero: Counts,
  parts: Iterable<Counts>,
): Counts {
  const sum: Record<keyof Counts, number> = {...zero};
  const fields = Object.keys(zero) as (keyof Counts)[];
  for (const part of parts) {
    for (const field of fields) {
      sum[field] += part[field];
    }
  }
  return sum as Counts;
}
