import type { ErrorTable } from '../error';

export const rateCutErrors = {} satisfies ErrorTable;
