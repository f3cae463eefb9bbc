import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const MOBILE = join(ROOT, 'mobile');
export const DIST = join(ROOT, 'dist');
export const CLI = join(DIST, 'cli.js');
export const WEB = join(DIST, 'web');
export const CACHE = join(ROOT, '.cache');
