import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export function readBase64(asset: DocumentPickerAsset): Promise<string> {
  return new File(asset.uri).base64();
}

/** The picker copies the file into the app's cache, where a private key or a statement must not stay. */
export function discardCopy(asset: DocumentPickerAsset): void {
  new File(asset.uri).delete();
}
