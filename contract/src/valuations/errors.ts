import type { ErrorTable } from '../error';

export const valuationsErrors = {} satisfies ErrorTable;
