import type { ErrorTable } from '../error';

export const inquiriesErrors = {} satisfies ErrorTable;
