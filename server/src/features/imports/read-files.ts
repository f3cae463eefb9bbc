import { STATEMENT_LIMITS } from '@csf/contract/imports/limits';
import type { ImportFile, ImportRequest } from '@csf/contract/imports/schemas';
import { cleanText } from '@csf/contract/input/text';
import { findInstitution } from '@csf/contract/institutions/directory';
import { AppError } from '../../platform/errors';
import type { ReadCall } from '../../platform/http/call';
import { decodeFile } from '../../platform/http/upload';
import { readStatement } from '../../providers/statements';
import type { Statement } from '../../providers/statements/types';

export interface ReadFile {
  fileName: string;
  statement: Statement;
}

/** A refusal of one of the `others` says which, as `others.0.password`. */
function placed(error: unknown, index: number): unknown {
  if (!(error instanceof AppError) || index === 0) return error;
  const field = `others.${index - 1}.${error.details.field ?? 'file'}`;
  return new AppError(error.code, { ...error.details, field });
}

/** Reads the files in turn. Together they may be as large as one alone, in bytes and in rows. */
export async function readFiles(
  { context, member, signal }: ReadCall,
  request: ImportRequest,
): Promise<ReadFile[]> {
  const total = { bytes: 0, rows: 0 };

  async function read(upload: ImportFile, isFirst: boolean): Promise<ReadFile> {
    const { password, institutionId } = upload;
    if (institutionId !== undefined && !findInstitution(institutionId)) {
      throw new AppError('invalid_input', { field: 'institutionId' });
    }
    const bytes = await decodeFile(upload.file, 'file');
    total.bytes += bytes.length;
    if (total.bytes > STATEMENT_LIMITS.fileBytes) {
      throw new AppError(isFirst ? 'file_too_large' : 'files_too_many', { field: 'file' });
    }
    const fileName = cleanText(upload.fileName);
    const file = { memberId: member.id, fileName, bytes, password, institutionId };
    const statement = await readStatement(context, file, signal);
    total.rows += statement.rows;
    if (total.rows > STATEMENT_LIMITS.rows) throw new AppError('files_too_many');
    return { fileName, statement };
  }

  const files: ReadFile[] = [];
  for (const [index, upload] of [request, ...(request.others ?? [])].entries()) {
    try {
      files.push(await read(upload, index === 0));
    } catch (error) {
      throw placed(error, index);
    }
  }
  return files;
}
