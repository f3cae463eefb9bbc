import { setImmediate as nextTurn } from 'node:timers/promises';

/** Asks for the next page before handing on this one, so that the bank and we work at once. */
export async function* readAhead<Page>(pages: AsyncGenerator<Page>): AsyncGenerator<Page> {
  try {
    for (let next = await pages.next(); !next.done;) {
      const coming = pages.next();
      // Its failure is thrown in its turn, once this page has been used.
      coming.catch(() => undefined);
      // The request is made in one turn of the event loop, and written in the next.
      await nextTurn();
      await nextTurn();
      yield next.value;
      next = await coming;
    }
  } finally {
    // Waits for a call that is under way, so that nothing is left running.
    await pages.return(undefined);
  }
}
