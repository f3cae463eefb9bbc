import { setImmediate as letOthersRun } from 'node:timers/promises';
import { TextReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import type { Resource } from '../../platform/context';
import { AppError } from '../../platform/errors';
import type { ExportPart } from '../../platform/export-part';
import type { ReadCall } from '../../platform/http/call';
import { csvOf } from './csv';

type Part = ExportPart<unknown>;

const UNREADABLE = {
  ko: '아래 기록은 손상되어 읽지 못했고, 내보낸 파일에서 빠졌어요.',
  en: 'These records are damaged, and are missing from this export.',
};
const ROWS_A_TURN = 200;
const exporting: Resource<Set<string>> = { open: () => new Set() };

/** A few rows at a time, with other members' requests served in between. */
async function* batchesOf(call: ReadCall, part: Part): AsyncGenerator<unknown[]> {
  const rows = part.rows(call);
  for await (const batch of Symbol.asyncIterator in rows ? rows : [await rows]) {
    for (let start = 0; start < batch.length; start += ROWS_A_TURN) {
      await letOthersRun();
      yield batch.slice(start, start + ROWS_A_TURN);
    }
  }
}

/** One object, with an array for each part and a line for each record. */
async function* jsonOf(call: ReadCall, parts: Part[]): AsyncGenerator<string> {
  yield `{"exportedAt":"${call.context.clock.now().toISOString()}"`;
  for (const part of parts) {
    yield `,\n"${part.name}":[`;
    let separator = '\n';
    for await (const rows of batchesOf(call, part)) {
      yield separator + rows.map((row) => JSON.stringify(row)).join(',\n');
      separator = ',\n';
    }
    yield ']';
  }
  yield '}\n';
}

function bytesOf(text: AsyncIterator<string>): ReadableStream<Uint8Array> {
  return new ReadableStream({
    async pull(stream) {
      const { done, value } = await text.next();
      if (done) stream.close();
      else stream.enqueue(Buffer.from(value));
    },
  });
}

/** Only the packed bytes are held. None is sent early, so a failure is an error and not half a file. */
async function pack(call: ReadCall): Promise<Uint8Array> {
  const unreadable = new Set<string>();
  const vault = call.member.vault.heardBy(({ table, rowId }) =>
    unreadable.add(`${table} ${rowId}`),
  );
  call.member = { ...call.member, vault };
  const parts = call.context.features.flatMap((feature) => feature.exports ?? []);
  const zip = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, zip64: false });
  for (const part of parts) {
    if (!part.columns) continue;
    await zip.add(
      `${part.name}.csv`,
      bytesOf(csvOf(part.columns, batchesOf(call, part), call.language)),
    );
  }
  await zip.add('data.json', bytesOf(jsonOf(call, parts)));
  if (unreadable.size > 0) {
    const lines = [UNREADABLE[call.language], ...unreadable, ''];
    await zip.add('unreadable.txt', new TextReader(lines.join('\n')));
  }
  return zip.close();
}

/** One at a time for a member, so that repeating the request cannot crowd others out. */
export async function exportMember(call: ReadCall): Promise<Uint8Array> {
  const busy = call.context.use(exporting);
  if (busy.has(call.member.id)) throw new AppError('rate_limited');
  busy.add(call.member.id);
  try {
    return await pack(call);
  } finally {
    busy.delete(call.member.id);
  }
}
