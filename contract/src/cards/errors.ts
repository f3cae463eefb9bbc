import type { ErrorTable } from '../error';

export const cardsErrors = {} satisfies ErrorTable;
