import { v7 } from 'uuid';

/** Ids rise with time, so rows made in the same millisecond still list in the order of making. */
export function newId(): string {
  return v7();
}
