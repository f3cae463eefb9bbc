import { FILES_AT_ONCE, STATEMENT_LIMITS } from '@csf/contract/imports/limits';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { discardCopy, readBase64 } from './picked-file';

export type PickProblem = 'file_too_large' | 'files_too_many' | 'unreadable';

export interface PickedStatement {
  fileName: string;
  size: number;
  /** In base64. Empty when there is a problem. */
  file: string;
  problem?: PickProblem;
}

/** Any file may be picked, since a statement's extension often lies. The picker needs no permission. */
export async function pickStatements(): Promise<DocumentPickerAsset[]> {
  return (await getDocumentAsync({ multiple: true, copyToCacheDirectory: true })).assets ?? [];
}

function problemOf(size: number, held: readonly PickedStatement[]): PickProblem | undefined {
  if (size > STATEMENT_LIMITS.fileBytes) return 'file_too_large';
  const kept = held.filter(({ problem }) => !problem);
  const total = kept.reduce((sum, each) => sum + each.size, size);
  const fits = kept.length < FILES_AT_ONCE && total <= STATEMENT_LIMITS.fileBytes;
  return fits ? undefined : 'files_too_many';
}

/** Reads those that fit in one upload beside the files already `held`. */
export async function readStatements(
  assets: DocumentPickerAsset[],
  held: readonly PickedStatement[],
): Promise<PickedStatement[]> {
  const picked: PickedStatement[] = [];
  for (const asset of assets) {
    const { name: fileName, size = 0 } = asset;
    const problem = problemOf(size, [...held, ...picked]);
    try {
      picked.push({ fileName, size, file: problem ? '' : await readBase64(asset), problem });
    } catch {
      picked.push({ fileName, size, file: '', problem: 'unreadable' });
    } finally {
      discardCopy(asset);
    }
  }
  return picked;
}
