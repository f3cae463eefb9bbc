import type { DocumentPickerAsset } from 'expo-document-picker';

export function readBase64({ file }: DocumentPickerAsset): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(';base64,')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file ?? new Blob());
  });
}

export function discardCopy(asset: DocumentPickerAsset): void {
  URL.revokeObjectURL(asset.uri);
}
