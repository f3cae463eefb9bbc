import { MAX_CERTIFICATE_BYTES, MAX_KEY_FILE_BYTES } from '@csf/contract/approvals/limits';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { discardCopy, readBase64 } from './picked-file';

export interface PickedFile {
  name: string;
  /** An archive is whole. A certificate and a key need each other. */
  part: 'archive' | 'certificate' | 'key';
  /** Null for a file too large to be one. */
  base64: string | null;
}

/** An NPKI folder may also hold a pair for encryption, which cannot sign. */
const NOT_FOR_SIGNING = /^km(cert\.der|pri\.key)$/i;

function partOf(name: string): PickedFile['part'] {
  if (/\.key$/i.test(name)) return 'key';
  return /\.(der|cer)$/i.test(name) ? 'certificate' : 'archive';
}

async function read(asset: DocumentPickerAsset): Promise<PickedFile> {
  const { name, size = 0 } = asset;
  const part = partOf(name);
  const fits = size <= (part === 'key' ? MAX_KEY_FILE_BYTES : MAX_CERTIFICATE_BYTES);
  return { name, part, base64: fits ? await readBase64(asset) : null };
}

/** Empty when the member backs out. Any file may be picked, since Android knows no type for these. */
export async function pickCertificateFiles(): Promise<PickedFile[]> {
  const assets =
    (await getDocumentAsync({ copyToCacheDirectory: true, multiple: true })).assets ?? [];
  const forSigning = assets.filter(({ name }) => !NOT_FOR_SIGNING.test(name));
  try {
    return await Promise.all((forSigning.length > 0 ? forSigning : assets).map(read));
  } finally {
    assets.forEach(discardCopy);
  }
}
