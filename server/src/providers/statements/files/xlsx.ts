// SheetJS builds a whole workbook in memory, at thrice the time. This streams the cells alone.
import { posix } from 'node:path';
import { StringDecoder } from 'node:string_decoder';
import { STATEMENT_LIMITS } from '@csf/contract/imports/limits';
import type { FileEntry } from '@zip.js/zip.js';
import { Parser } from 'htmlparser2';
import { AppError } from '../../../platform/errors';
import { type Cell, MAX_CELL_LENGTH, MAX_COLUMNS, rowCollector, type Sheet } from './sheet';
import { checkUnpackedSize, unpack } from './zip';

const WORKBOOK = 'xl/workbook.xml';
const MAX_SHARED_STRINGS = STATEMENT_LIMITS.rows * 20;
const MAX_BYTES_BETWEEN_TAGS = 1024 * 1024;
/** V8 keeps a longer substring as a view, which would hold its whole chunk of XML in memory. */
const LONGEST_COPIED_STRING = 12;

type Attributes = Record<string, string | undefined>;

interface Handlers {
  open(tag: string, attributes: Attributes): void;
  /** `text` is what the `<v>` and `<t>` tags since the last cell or string hold. */
  closeValue?(text: string): void;
  closeRow?(): void;
}

function withoutPrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

async function parse(entry: FileEntry | undefined, handlers: Handlers): Promise<void> {
  if (!entry) throw new AppError('file_cut_off');
  let text = '';
  let isValue = false;
  let isPhonetic = false;
  let bytesSinceTag = 0;
  let depth = 0;
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        const tag = withoutPrefix(name);
        bytesSinceTag = 0;
        depth += 1;
        if (tag === 'v' || tag === 't') isValue = !isPhonetic;
        else if (tag === 'rPh') isPhonetic = true;
        else handlers.open(tag, attributes);
      },
      ontext(more) {
        if (isValue && text.length < MAX_CELL_LENGTH) text += more;
      },
      onclosetag(name) {
        const tag = withoutPrefix(name);
        isValue = false;
        depth -= 1;
        if (tag === 'c' || tag === 'si') {
          handlers.closeValue?.(text);
          text = '';
        } else if (tag === 'row') handlers.closeRow?.();
        else if (tag === 'rPh') isPhonetic = false;
      },
    },
    { xmlMode: true },
  );
  const decoder = new StringDecoder();
  await unpack(entry, (chunk) => {
    if (bytesSinceTag > MAX_BYTES_BETWEEN_TAGS) throw new AppError('file_cut_off');
    bytesSinceTag += chunk.length;
    parser.write(decoder.write(chunk));
  });
  if (depth > 0) throw new AppError('file_cut_off');
}

function toText(stored: string): string {
  const text = stored.includes('_x')
    ? stored.replace(/_x([\dA-F]{4})_/gi, (_, code) => String.fromCharCode(parseInt(code, 16)))
    : stored;
  return text.length > LONGEST_COPIED_STRING
    ? Buffer.from(text.slice(0, MAX_CELL_LENGTH), 'utf16le').toString('utf16le')
    : text;
}

/** From 0, for a reference such as `AB12`. */
function columnOf(reference: string): number {
  let column = 0;
  for (let at = 0; reference.charCodeAt(at) >= 65; at++) {
    column = column * 26 + (reference.charCodeAt(at) & 31);
  }
  return column - 1;
}

async function readSharedStrings(entry: FileEntry | undefined): Promise<string[]> {
  const strings: string[] = [];
  if (!entry) return strings;
  await parse(entry, {
    open() {},
    closeValue(text) {
      if (strings.push(toText(text)) > MAX_SHARED_STRINGS)
        throw new AppError('statement_too_many_rows');
    },
  });
  return strings;
}

function cellHandlers(
  strings: string[],
  addRow: (number: number, cells: Cell[]) => void,
): Handlers {
  let cells: Cell[] = [];
  let number = 0;
  let column = -1;
  let type: string | undefined;
  return {
    open(tag, { r: reference, t }) {
      if (tag === 'c') {
        column = reference ? columnOf(reference) : column + 1;
        type = t;
      } else if (tag === 'row') {
        number = reference ? Number(reference) : number + 1;
        column = -1;
        cells = [];
      }
    },
    closeValue(text) {
      if (text === '' || column >= MAX_COLUMNS) return;
      if (type === 's') cells[column] = strings[Number(text)];
      else if (type === undefined || type === 'n') cells[column] = Number(text);
      else cells[column] = toText(text);
    },
    closeRow: () => addRow(number, cells),
  };
}

function partAt(entries: FileEntry[], path: string): FileEntry | undefined {
  return entries.find(({ filename }) => filename.replaceAll('\\', '/') === path);
}

export function isWorkbook(entries: FileEntry[]): boolean {
  return partAt(entries, WORKBOOK) !== undefined;
}

export async function readXlsx(entries: FileEntry[]): Promise<Sheet[]> {
  checkUnpackedSize(entries, STATEMENT_LIMITS.unpackedBytes);
  const parts = new Map<string | undefined, FileEntry | undefined>();
  let sharedStrings: FileEntry | undefined;
  await parse(partAt(entries, 'xl/_rels/workbook.xml.rels'), {
    open(tag, { Id, Type = '', Target = '' }) {
      if (tag !== 'Relationship') return;
      const part = partAt(entries, posix.resolve('/xl', Target).slice(1));
      if (Type.endsWith('/sharedStrings')) sharedStrings = part;
      else parts.set(Id, part);
    },
  });

  const listed: { name: string; part: FileEntry | undefined }[] = [];
  let countsFrom1904 = false;
  await parse(partAt(entries, WORKBOOK), {
    open(tag, attributes) {
      if (tag === 'workbookPr') countsFrom1904 ||= /^(1|true)$/.test(attributes.date1904 ?? '');
      if (tag !== 'sheet') return;
      const [, id] = Object.entries(attributes).find(([name]) => name.endsWith(':id')) ?? [];
      listed.push({ name: attributes.name ?? '', part: parts.get(id) });
    },
  });

  const strings = await readSharedStrings(sharedStrings);
  const collect = rowCollector();
  const sheets: Sheet[] = [];
  for (const { name, part } of listed) {
    const sheet: Sheet = { name, rows: [], countsFrom1904 };
    await parse(
      part,
      cellHandlers(strings, (number, cells) => collect(sheet, { number, cells })),
    );
    sheets.push(sheet);
  }
  return sheets;
}
