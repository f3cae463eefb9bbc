import type { DocumentPickerAsset } from 'expo-document-picker';
import type { DropListeners } from './file-drop';

export const canDropFiles: boolean = matchMedia('(pointer: fine)').matches;

function assetOf(file: File): DocumentPickerAsset {
  return { file, name: file.name, size: file.size, lastModified: file.lastModified, uri: '' };
}

/** Takes files that are dropped anywhere on the page, until the result is called. */
export function watchDrops({ accepts, onHover, onDrop }: DropListeners): () => void {
  const watching = new AbortController();

  function on(type: 'dragover' | 'dragleave' | 'drop', handle: (event: DragEvent) => void): void {
    const listener = (event: DragEvent): void => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      // Or the browser would open the file in place of the app.
      event.preventDefault();
      const isOnSheet = document.querySelector('[aria-modal]') !== null;
      if (accepts({ isOnSheet })) handle(event);
    };
    window.addEventListener(type, listener, { signal: watching.signal });
  }

  on('dragover', () => onHover(true));
  on('dragleave', (event) => onHover(event.relatedTarget !== null));
  on('drop', (event) => {
    onHover(false);
    onDrop(Array.from(event.dataTransfer?.files ?? [], assetOf));
  });
  return () => watching.abort();
}
