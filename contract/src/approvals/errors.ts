import type { ErrorTable } from '../error';

export const approvalsErrors = {} satisfies ErrorTable;
