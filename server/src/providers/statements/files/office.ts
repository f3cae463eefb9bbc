import CFB from 'cfb';
import { AppError } from '../../../platform/errors';
import { agileOpener, isAgile } from './agile';
import { unlock } from './passwords';

function streamOf(container: CFB.CFB$Container, name: string): Buffer | null {
  const entry = CFB.find(container, name);
  if (!entry) return null;
  // The library gives what there is of a stream, without a word about the rest.
  if (entry.content.length < entry.size) throw new AppError('file_cut_off');
  return Buffer.from(entry.content);
}

/** Standard encryption, and the RC4 of a binary workbook. */
async function decryptOlder(bytes: Buffer, passwords: string[]): Promise<Buffer> {
  const { default: office } = await import('officecrypto-tool');
  if (!office.isEncrypted(bytes)) return bytes;
  return unlock(passwords, (password) =>
    office.decrypt(bytes, { password }).catch((error: unknown) => {
      // The library has no other mark for it.
      if (error instanceof Error && error.message === 'The password is incorrect') return null;
      throw error;
    }),
  );
}

/** A compound file is an encrypted xlsx, or a binary workbook that may be encrypted too. */
export async function decryptOffice(
  bytes: Buffer,
  passwords: string[],
): Promise<{ workbook: Buffer; isBinary: boolean }> {
  const container = CFB.read(bytes, { type: 'buffer' });
  const info = streamOf(container, 'EncryptionInfo');
  const sealed = streamOf(container, 'EncryptedPackage');
  const isBinary = (streamOf(container, 'Workbook') ?? streamOf(container, 'Book')) !== null;
  if (info && sealed && isAgile(info)) {
    return { workbook: await unlock(passwords, agileOpener(info, sealed)), isBinary: false };
  }
  if (isBinary || (info && sealed)) {
    return { workbook: await decryptOlder(bytes, passwords), isBinary };
  }
  if (streamOf(container, 'FileHeader'))
    throw new AppError('statement_kind_unknown', { kind: 'hwp' });
  if (streamOf(container, 'WordDocument'))
    throw new AppError('statement_kind_unknown', { kind: 'doc' });
  throw new AppError('file_cut_off');
}
