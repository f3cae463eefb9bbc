import type { ErrorTable } from '../error';

export const raiseErrors = {} satisfies ErrorTable;
