import {
  appendFileSync,
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

/** A durable map of JSON values. A change is on disk when `set` or `delete` returns. */
export interface Table<Value> {
  get(key: string): Value | undefined;
  set(key: string, value: Value): void;
  delete(key: string): void;
  /** In the order in which the keys were first set. */
  values(): IterableIterator<Value>;
}

export interface Storage {
  readonly dataDir: string;
}

const SPARE_LINES = 1000;

/**
 * Declare a table once, at the top of a module, and call the result with the world.
 * Values are JSON, so keep times as text or numbers, and `set` a value again after changing it.
 */
export function defineTable<Value>(name: string): (storage: Storage) => Table<Value> {
  const opened = new WeakMap<Storage, Table<Value>>();
  return (storage) => {
    const table = opened.get(storage) ?? openTable<Value>(storage.dataDir, name);
    opened.set(storage, table);
    return table;
  };
}

/** One line is appended for each change, and the file is rewritten only once half of it is stale. */
function openTable<Value>(dataDir: string, name: string): Table<Value> {
  mkdirSync(dataDir, { recursive: true });
  const file = join(dataDir, `${name}.jsonl`);
  const rows = new Map<string, Value>();
  const lines = existsSync(file) ? readFileSync(file, 'utf8').split('\n') : [];
  const tornLine = lines.pop();
  let lineCount = lines.length;

  function apply([key, value]: [string, Value?]): void {
    if (value === undefined) rows.delete(key);
    else rows.set(key, value);
  }

  function rewrite(): void {
    const text = [...rows].map((row) => `${JSON.stringify(row)}\n`).join('');
    writeFileSync(`${file}.next`, text);
    renameSync(`${file}.next`, file);
    lineCount = rows.size;
  }

  function record(change: [string, Value?]): void {
    appendFileSync(file, `${JSON.stringify(change)}\n`);
    apply(change);
    lineCount += 1;
    if (lineCount > rows.size * 2 + SPARE_LINES) rewrite();
  }

  for (const line of lines) apply(JSON.parse(line));
  // A kill can cut the last line short, and the next change must not be glued to it.
  if (tornLine) rewrite();

  return {
    get: (key) => rows.get(key),
    set: (key, value) => record([key, value]),
    delete: (key) => record([key]),
    values: () => rows.values(),
  };
}
