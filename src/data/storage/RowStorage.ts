import differenceBy from 'lodash/differenceBy';
import noop from 'lodash/noop';

import type {Club} from 'data/schemas/club';
import type {Database} from 'services/types';
import type {MatchRecord} from 'volleyball/match/record';

import {loadMatch, type Stored} from './load';
import {isListed, type Pages} from './pages';
import {
  removeOtherGenerations,
  replaceStored,
  type Replacement,
} from './replace';
import {CLUB_KEY, encodeRow, INDEX_KEY, matchKey, pageKey} from './rows';

export interface SavedState {
  club: Club;
  matches: {
    pages: Pages;
    /** The matches in memory: the live ones, and any that a screen has open. */
    records: MatchRecord[];
  };
}

export interface SaveListener {
  onSaved(): void;
  onFailed(error: unknown): void;
}

/** Keeps the database's rows equal to the store, one atomic write at a time. */
export class RowStorage {
  private queue: Promise<unknown> = Promise.resolve();
  private disk!: Omit<Stored, 'liveMatches'>;
  private wanted!: SavedState;
  /** Held here so that a match can leave the store before it has been written. */
  private readonly unsaved = new Map<string, MatchRecord>();
  private readonly known = new WeakSet<MatchRecord>();

  constructor(
    private readonly database: Database,
    stored: Stored,
    private readonly listener: SaveListener,
  ) {
    this.adopt(stored);
  }

  get state(): SavedState {
    return this.wanted;
  }

  /** Never rejects: the listener hears how it went, and the next call tries again. */
  save(state: SavedState = this.wanted): Promise<void> {
    this.wanted = state;
    for (const record of state.matches.records) {
      if (!this.known.has(record)) {
        this.known.add(record);
        this.unsaved.set(record.id, record);
      }
    }
    return this.enqueue(() =>
      this.writeChanges().then(this.listener.onSaved, this.listener.onFailed),
    );
  }

  async readMatch(matchId: string): Promise<MatchRecord> {
    const record =
      this.unsaved.get(matchId) ??
      (await loadMatch(this.database, this.disk.generation, matchId));
    this.known.add(record);
    return record;
  }

  /** `onReplaced` runs before any later save, so old state never lands on new rows. */
  replaceAll(
    replacement: Replacement,
    onReplaced: (state: SavedState) => void,
  ): Promise<void> {
    return this.enqueue(async () => {
      // Without an index, the rows of an interrupted import would look like damage.
      await this.writeChanges();
      await removeOtherGenerations(this.database, this.disk.generation);
      this.adopt(await replaceStored(this.database, replacement));
      onReplaced(this.wanted);
    });
  }

  private enqueue(task: () => Promise<void>): Promise<void> {
    const done = this.queue.then(task);
    this.queue = done.catch(noop);
    return done;
  }

  private adopt({liveMatches: records, ...stored}: Stored): void {
    this.disk = stored;
    this.wanted = {club: stored.club, matches: {pages: stored.pages, records}};
    this.unsaved.clear();
    records.forEach(record => this.known.add(record));
  }

  private async writeChanges(): Promise<void> {
    const {disk} = this;
    const {generation} = disk;
    const {club} = this.wanted;
    const {pages} = this.wanted.matches;
    const rows: Record<string, string> = {};
    const deletedKeys: string[] = [];

    pages.forEach((page, at) => {
      if (page !== disk.pages[at]) {
        rows[pageKey(generation, at)] = encodeRow(page);
        const deleted = differenceBy(disk.pages[at], page, 'id');
        deletedKeys.push(...deleted.map(({id}) => matchKey(generation, id)));
      }
    });
    if (disk.isBlank || pages.length !== disk.pages.length) {
      rows[INDEX_KEY] = encodeRow({generation, pages: pages.length});
    }
    if (disk.isBlank || club !== disk.club) {
      rows[CLUB_KEY] = encodeRow(club);
    }
    const records = [...this.unsaved.values()];
    for (const record of records.filter(({id}) => isListed(pages, id))) {
      rows[matchKey(generation, record.id)] = encodeRow(record);
    }
    if (Object.keys(rows).length === 0) {
      return;
    }

    await this.database.setMany(rows);
    this.disk = {isBlank: false, generation, club, pages};
    for (const record of records) {
      if (this.unsaved.get(record.id) === record) {
        this.unsaved.delete(record.id);
      }
    }
    if (deletedKeys.length > 0) {
      // The index no longer names these rows, so one left behind is never read.
      await this.database.removeMany(deletedKeys).catch(noop);
    }
  }
}
