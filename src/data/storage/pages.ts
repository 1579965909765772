import findLastIndex from 'lodash/findLastIndex';

import type {MatchSummary} from 'volleyball/match/summary';

/** The index is paged, so that finishing a match costs the same however many there are. */
export const PAGE_SIZE = 50;

/** A match stays on its page, and a page that is untouched keeps its identity. */
export type Pages = MatchSummary[][];

// From the end, where a match being recorded is.
function pageOf(pages: Pages, matchId: string): number {
  return findLastIndex(pages, page => page.some(({id}) => id === matchId));
}

export function isListed(pages: Pages, matchId: string): boolean {
  return pageOf(pages, matchId) >= 0;
}

export function withSummary(pages: Pages, summary: MatchSummary): Pages {
  const at = pageOf(pages, summary.id);
  const last = pages.at(-1);
  const next = pages.slice();
  if (at >= 0) {
    next[at] = pages[at].map(old => (old.id === summary.id ? summary : old));
  } else if (last && last.length < PAGE_SIZE) {
    next[pages.length - 1] = [...last, summary];
  } else {
    next.push([summary]);
  }
  return next;
}

export function withoutSummary(pages: Pages, matchId: string): Pages {
  const at = pageOf(pages, matchId);
  return pages.map((page, index) =>
    index === at ? page.filter(({id}) => id !== matchId) : page,
  );
}
