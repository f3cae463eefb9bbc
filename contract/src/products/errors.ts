import type { ErrorTable } from '../error';

export const productsErrors = {} satisfies ErrorTable;
