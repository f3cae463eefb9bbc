import type { ErrorTable } from '../error';

export const reportsErrors = {} satisfies ErrorTable;
