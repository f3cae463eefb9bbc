import type { DocumentPickerAsset } from 'expo-document-picker';

export async function readBase64({ file }: DocumentPickerAsset): Promise<string> {
  const bytes = new Uint8Array(file ? await file.arrayBuffer() : []);
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

export function discardCopy(asset: DocumentPickerAsset): void {
  URL.revokeObjectURL(asset.uri);
}
