import type { ErrorTable } from '../error';

export const moneyErrors = {} satisfies ErrorTable;
