import type { ErrorTable } from '../error';

export const linksErrors = {} satisfies ErrorTable;
