import {readMatch} from 'data/redux/matches';
import type {AppStore} from 'data/redux/store';
import type {MatchRecord} from 'volleyball/match/record';

/** Digests of one kind, kept for as long as some screen holds the cache. */
class DigestCache<Digest> {
  /** Replaced on every change. Null marks a match that could not be read. */
  byId: ReadonlyMap<string, Digest | null> = new Map();
  readonly editListeners = new Set<() => void>();
  /** Their old digests stay on show until the new ones are made. */
  private readonly editedIds = new Set<string>();
  private holders = 0;

  constructor(
    readonly store: AppStore,
    private readonly digestOf: (record: MatchRecord) => Digest,
  ) {}

  /** Returns the function that lets go. Nobody hears of edits after the last, so the digests go too. */
  hold(): () => void {
    this.holders += 1;
    let before = this.store.getState().matches.records;
    const unsubscribe = this.store.subscribe(() => {
      const {records} = this.store.getState().matches;
      const edited = records.filter(record =>
        before.some(old => old.id === record.id && old !== record),
      );
      before = records;
      edited.forEach(({id}) => this.noteEdit(id));
    });
    return () => {
      unsubscribe();
      this.holders -= 1;
      if (this.holders === 0) {
        this.byId = new Map();
        this.editedIds.clear();
      }
    };
  }

  lacking(matchIds: readonly string[]): string[] {
    return matchIds.filter(id => !this.byId.has(id) || this.editedIds.has(id));
  }

  async read(matchIds: readonly string[]): Promise<void> {
    matchIds.forEach(id => this.editedIds.delete(id));
    const records = await Promise.all(
      matchIds.map(id => this.store.dispatch(readMatch(id))),
    );
    if (this.holders > 0) {
      const byId = new Map(this.byId);
      records.forEach((record, at) =>
        byId.set(matchIds[at], record && this.digestOf(record)),
      );
      this.byId = byId;
    }
  }

  private noteEdit(matchId: string): void {
    if (!this.editedIds.has(matchId)) {
      this.editedIds.add(matchId);
      this.editListeners.forEach(listener => listener());
    }
  }
}

const caches = new WeakMap<object, DigestCache<unknown>>();

export function digestCache<Digest>(
  store: AppStore,
  digestOf: (record: MatchRecord) => Digest,
): DigestCache<Digest> {
  let cache = caches.get(digestOf);
  if (cache?.store !== store) {
    cache = new DigestCache(store, digestOf);
    caches.set(digestOf, cache);
  }
  return cache as DigestCache<Digest>;
}
