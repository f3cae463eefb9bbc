/** How long the certificate app waits for the member's answer. */
export const APPROVAL_WAIT_SECONDS = 300;
/** A real `.pfx` is about 4 KB. This many bytes, in base64, still fit a 64 KB request. */
export const MAX_CERTIFICATE_BYTES = 44 * 1024;
/** A real `signPri.key` is under 2 KB. */
export const MAX_KEY_FILE_BYTES = 4 * 1024;
export const MAX_APPROVED_INSTITUTIONS = 100;

/** Signed in a certificate app, or with a certificate file. */
export const APPROVAL_METHODS = ['app', 'file'] as const;

/** What the one consent of a raise or a renewal is spent on. A link's targets are institutions. */
export const RECORDS_TARGET = 'records';
