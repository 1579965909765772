import type {Database} from 'services/types';

/** A database with atomic writes that a test can watch and make fail. */
export class MemoryDatabase implements Database {
  rows: Map<string, string>;
  /** Each successful `setMany`, in order. */
  writes: Record<string, string>[] = [];
  /** Called before each change. Throw, or reject, to fail it. */
  beforeChange: () => unknown = () => {};
  afterChange: () => void = () => {};
  beforeRead: (keys: string[]) => unknown = () => {};

  constructor(rows: Iterable<[string, string]> = []) {
    this.rows = new Map(rows);
  }

  /** What a restarted app would find if it were killed now. */
  copy() {
    return new MemoryDatabase(this.rows);
  }

  async getMany(keys: string[]) {
    await this.beforeRead(keys);
    return Object.fromEntries(
      keys.map(key => [key, this.rows.get(key) ?? null]),
    );
  }

  async getAllKeys() {
    await this.beforeRead([]);
    return [...this.rows.keys()];
  }

  async setMany(entries: Record<string, string>) {
    await this.beforeChange();
    Object.entries(entries).forEach(([key, row]) => this.rows.set(key, row));
    this.writes.push(entries);
    this.afterChange();
  }

  async removeMany(keys: string[]) {
    await this.beforeChange();
    keys.forEach(key => this.rows.delete(key));
    this.afterChange();
  }
}
