import type { DocumentPickerAsset } from 'expo-document-picker';

export interface DropListeners {
  accepts: (place: { isOnSheet: boolean }) => boolean;
  onHover: (isOver: boolean) => void;
  onDrop: (files: DocumentPickerAsset[]) => void;
}

export const canDropFiles: boolean = false;

/** Nothing can be dropped on a phone's screen. */
export function watchDrops(_listeners: DropListeners): () => void {
  return () => undefined;
}
