export const DAYS_AHEAD = 35;
/** A link syncs at least weekly. Nothing is projected from an older balance. */
export const BALANCE_DAYS_CURRENT = 7;
