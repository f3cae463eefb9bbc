/** Only Android tells an app its own number. */
export const readSimNumber: (() => Promise<string | null>) | undefined = undefined;
