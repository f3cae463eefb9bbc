import { fileURLToPath } from 'node:url';

export const isBundled = import.meta.url.endsWith('.js');

function locate(besideBundle: string, fromSource: string): string {
  return fileURLToPath(new URL(isBundled ? besideBundle : fromSource, import.meta.url));
}

export const MIGRATIONS_FOLDER = locate('migrations', '../../migrations');
export const WEB_FOLDER = locate('web', '../../../dist/web');
export const DEMO_DOCUMENTS_FOLDER = locate('demo-documents', '../../demo-documents');
