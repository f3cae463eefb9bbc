import type { ErrorTable } from '../error';

export const compareErrors = {} satisfies ErrorTable;
