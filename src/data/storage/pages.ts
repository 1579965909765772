import type {MatchSummary} from 'volleyball/match/summary';

/** The index is paged, so that finishing a match costs the same however many there are. */
export const PAGE_SIZE = 50;

export type Pages = readonly (readonly MatchSummary[])[];

/** Lays the summaries over the stored pages. An untouched page keeps its identity. */
export function repaged(
  pages: Pages,
  summaries: readonly MatchSummary[],
): {pages: Pages; deletedIds: string[]} {
  const unplaced = new Map(summaries.map(summary => [summary.id, summary]));
  const deletedIds: string[] = [];
  const next = pages.map(page => {
    const kept = page.flatMap(({id}) => unplaced.get(id) ?? []);
    for (const {id} of page) {
      if (!unplaced.delete(id)) {
        deletedIds.push(id);
      }
    }
    return page.every((summary, at) => summary === kept[at]) ? page : kept;
  });
  for (const summary of unplaced.values()) {
    const last = next.at(-1);
    if (last && last.length < PAGE_SIZE) {
      next[next.length - 1] = [...last, summary];
    } else {
      next.push([summary]);
    }
  }
  return {pages: next, deletedIds};
}
