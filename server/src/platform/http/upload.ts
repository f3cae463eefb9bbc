// A route that takes files, as base64 in JSON. The server's one thread never parses, copies or
// digests them as JSON, which would hold everyone else up for half a second.
import { subtle } from 'node:crypto';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { RouteSpec } from '@csf/contract/route';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context, Resource } from '../context';
import { AppError } from '../errors';

type Upload = NonNullable<RouteSpec['upload']>;

declare module 'fastify' {
  interface FastifyContextConfig {
    isUpload?: boolean;
  }
}

const FILE_NAME = '"file"';
const FILE_START = /^"file"\s*:\s*"/;
const NOT_BASE64 = /[^\w+/=-]/;
const SLICE = 512 * 1024;
/** One upload, and the retry that overtakes it. */
const FULL_UPLOADS_A_MEMBER = 2;

const bytesArriving: Resource<Map<string, number>> = { open: () => new Map() };
const digests = new WeakMap<FastifyRequest, string>();

/** Base64 adds a third, and an encoder that wraps lines or escapes slashes a little more. */
export function bodyLimitOf({ maxBytes }: Upload): number {
  return Math.ceil(maxBytes * 1.5);
}

/** Refuses before the body is read: one that is too large, or too much from one member at once. */
export function admitUpload(
  context: Context,
  upload: Upload,
  memberId: string,
  { request, raw }: FastifyReply,
): void {
  const limit = bodyLimitOf(upload);
  const size = Number(request.headers['content-length'] ?? limit);
  if (size > limit) throw new AppError(upload.tooLarge, { field: 'file' });

  const arriving = context.use(bytesArriving);
  const held = (): number => arriving.get(memberId) ?? 0;
  if (held() + size > FULL_UPLOADS_A_MEMBER * limit) throw new AppError('rate_limited');
  if (raw.destroyed) return;
  arriving.set(memberId, held() + size);
  raw.once('close', () => {
    if (held() > size) arriving.set(memberId, held() - size);
    else arriving.delete(memberId);
  });
}

/** Takes out the text of each `file`, and leaves its number in the JSON that remains. */
function liftFiles(body: Buffer, limitKb: number): { rest: string; files: string[] } {
  const files: string[] = [];
  let rest = '';
  let from = 0;
  while (from < body.length) {
    const found = body.indexOf(FILE_NAME, from);
    const at = found < 0 ? body.length : found;
    const opening = FILE_START.exec(body.toString('latin1', at, at + 64))?.[0];
    const start = Math.min(body.length, at + (opening ?? FILE_NAME).length);
    if (rest.length + start - from > limitKb * 1024) {
      throw new AppError('body_too_large', { limit: limitKb });
    }
    rest += body.toString('utf8', from, start);
    from = opening ? body.indexOf('"', start) : start;
    if (from < 0) throw new AppError('malformed_request');
    if (opening) rest += files.push(body.toString('latin1', start, from)) - 1;
  }
  return { rest, files };
}

function parseWithFiles(body: Buffer, limitKb: number): unknown {
  const { rest, files } = liftFiles(body, limitKb);
  try {
    return JSON.parse(rest, (name, value) => {
      const file = name === 'file' && typeof value === 'string' && files[Number(value)];
      if (typeof file !== 'string') return value;
      return file.includes('\\') ? JSON.parse(`"${file}"`) : file;
    });
  } catch {
    throw new AppError('malformed_request');
  }
}

export function acceptUploads(scope: FastifyInstance, { settings }: Context): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser(
    'application/json',
    { parseAs: 'buffer' },
    async (request: FastifyRequest, body: Buffer) => {
      const digest = await subtle.digest('SHA-256', body);
      digests.set(request, Buffer.from(digest).toString('base64'));
      return body.length > 0 ? parseWithFiles(body, settings.BODY_LIMIT_KB) : undefined;
    },
  );
}

/** What stands for an upload's body beside its `Idempotency-Key`. */
export function digestOfUpload(request: FastifyRequest): string | undefined {
  return digests.get(request);
}

/** Decodes a slice at a time. Line breaks, a `data:` prefix and the URL-safe alphabet are accepted. */
export async function decodeFile(base64: string, field: string): Promise<Buffer> {
  const prefix = /^data:[^,]*,/.exec(base64.slice(0, 200))?.[0] ?? '';
  const bytes = Buffer.alloc(Math.ceil(base64.length * 0.75));
  let [length, carried] = [0, ''];
  for (let at = prefix.length; at < base64.length; at += SLICE) {
    const text = carried + base64.slice(at, at + SLICE).replace(/\s+/g, '');
    if (NOT_BASE64.test(text)) throw new AppError('file_not_base64', { field });
    const whole = text.length - (text.length % 4);
    length += bytes.write(text.slice(0, whole), length, 'base64');
    carried = text.slice(whole);
    await letOthersRun();
  }
  return bytes.subarray(0, length + bytes.write(carried, length, 'base64'));
}
