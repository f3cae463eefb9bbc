import { MAX_CERTIFICATE_BYTES } from '@csf/contract/approvals/limits';
import type { ErrorCode } from '@csf/contract/errors';
import { getDocumentAsync } from 'expo-document-picker';
import { discardCopy, readBase64 } from './picked-file';

export type PickedCertificate = { name: string } & ({ base64: string } | { problem: ErrorCode });

const HALF_OF_A_CERTIFICATE = /^(sign|km)(cert\.der|pri\.key)$/i;

/** Null when the member backs out. Any file may be picked, since Android knows no type for these. */
export async function pickCertificate(): Promise<PickedCertificate | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const { name, size = 0 } = asset;
  try {
    if (HALF_OF_A_CERTIFICATE.test(name)) return { name, problem: 'certificate_needs_export' };
    if (size > MAX_CERTIFICATE_BYTES) return { name, problem: 'certificate_too_large' };
    return { name, base64: await readBase64(asset) };
  } finally {
    discardCopy(asset);
  }
}
