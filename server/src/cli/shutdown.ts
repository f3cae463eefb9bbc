const GRACE_MS = 20_000;

type Stop = () => Promise<unknown>;

/** What a command has started, to be stopped in the opposite order. */
export class Shutdown {
  readonly #stops: Stop[] = [];

  add(stop: Stop): void {
    this.#stops.unshift(stop);
  }

  async run(): Promise<void> {
    for (const stop of this.#stops.splice(0)) await stop();
  }

  /** Lets requests and jobs in progress finish. A job cut short runs again elsewhere. */
  runOnSignal(): void {
    let isStopping = false;
    const stop = (): void => {
      // A terminal and npm both pass on one Ctrl-C.
      if (isStopping) return;
      isStopping = true;
      setTimeout(() => process.exit(1), GRACE_MS).unref();
      void this.run().then(() => process.exit(0));
    };
    process.on('SIGINT', stop).on('SIGTERM', stop);
  }
}
