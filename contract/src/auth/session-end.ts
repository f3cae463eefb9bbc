/** The `reason` that a refused refresh gives. It gives none for a session that lapsed unused. */
export const SESSION_ENDS = [
  'password_changed',
  'account_deleted',
  'token_reused',
  'device_ended',
  'too_old',
  'operator_ended',
] as const;
export type SessionEnd = (typeof SESSION_ENDS)[number];
