import type { DocumentPickerAsset } from 'expo-document-picker';
import { useEffect, useEffectEvent } from 'react';

const held: DocumentPickerAsset[] = [];
let onHeld: (() => void) | undefined;

/** Keeps files until the import takes them. They are no route param, which the address would show. */
export function holdDropped(files: DocumentPickerAsset[]): void {
  held.push(...files);
  onHeld?.();
}

/** Takes the files that were dropped before the screen opened, and those dropped since. */
export function useDroppedFiles(take: (files: DocumentPickerAsset[]) => void): void {
  const takeHeld = useEffectEvent(() => take(held.splice(0)));
  useEffect(() => {
    onHeld = () => takeHeld();
    onHeld();
    return () => (onHeld = undefined);
  }, []);
}
