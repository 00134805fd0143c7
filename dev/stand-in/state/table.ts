import { dateTime } from '../clock';
import type { Ledger } from './ledger';
import type { Row } from './model';

interface TableOptions<T> {
  firstId: number;
  parentOf?: (row: T) => number;
  onDelete?: (row: T) => void;
}

/** One kind of object in one account. Rows are never changed in place, so earlier versions can be read. */
export class Table<T extends Row> {
  private readonly versions = new Map<number, T[]>();
  private readonly idsByParent = new Map<number, number[]>();
  private readonly ledger: Ledger;
  private readonly options: TableOptions<T>;

  constructor(ledger: Ledger, options: TableOptions<T>) {
    this.ledger = ledger;
    this.options = options;
  }

  /** The row with this id, deleted or not. */
  lookUp(id: number): T | undefined {
    const versions = this.versions.get(id);
    const asOf = this.ledger.conditions?.asOf;
    return (asOf ? versions?.filter((row) => row.modificationTime <= asOf) : versions)?.at(-1);
  }

  /** Every state that the row has had, oldest first. */
  history(id: number): readonly T[] {
    return this.versions.get(id) ?? [];
  }

  get(id: number): T {
    return this.lookUp(id) ?? missing({ id });
  }

  /** Leaves deleted rows out, unless asked for `{ deleted: true }`. */
  list(fields: Partial<T> = {}): T[] {
    const wanted = Object.entries({ deleted: false, ...fields });
    return this.all().filter((row) => wanted.every(([key, value]) => row[key as keyof T] === value));
  }

  find(fields: Partial<T>): T {
    return this.list(fields)[0] ?? missing(fields);
  }

  all(): T[] {
    return this.rows(Array.from(this.versions.keys()));
  }

  under(parentId: number): T[] {
    return this.rows(this.idsByParent.get(parentId) ?? []).filter((row) => !row.deleted);
  }

  add(fields: Omit<T, keyof Row> & Partial<Row>): T {
    const creationTime = this.ledger.creationTime();
    const id = this.options.firstId + this.versions.size;
    const row = { id, deleted: false, creationTime, modificationTime: creationTime, ...fields } as T;
    if (!this.store(row)) return row;
    if (this.options.parentOf) append(this.idsByParent, this.options.parentOf(row), row.id);
    return row;
  }

  /** Fields that are undefined stay as they are. */
  edit(id: number, fields: Partial<T>): T {
    const before = this.get(id);
    const changes = Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
    // Time moves on with each write, even under a clock that stands still.
    const instant = Math.max(this.ledger.clock.now(), Date.parse(`${before.modificationTime}Z`) + 1);
    const after = { ...before, ...changes, modificationTime: dateTime(instant) };
    if (!this.store(after)) return before;
    if (after.deleted) this.options.onDelete?.(after);
    return after;
  }

  remove(id: number): T {
    return this.edit(id, { deleted: true } as Partial<T>);
  }

  private rows(ids: number[]): T[] {
    return ids.map((id) => this.lookUp(id)).filter((row) => row !== undefined);
  }

  private store(row: T): boolean {
    if (this.ledger.conditions?.frozen) return false;
    append(this.versions, row.id, row);
    this.ledger.writes += 1;
    return true;
  }
}

export function append<K, V>(lists: Map<K, V[]>, key: K, value: V): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

function missing(fields: object): never {
  throw new Error(`The stand-in has no object with ${JSON.stringify(fields)}`);
}
