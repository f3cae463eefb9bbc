import { MINUTE_MS } from '../time/seoul';

export const ACCESS_LIFE_MS: number = 15 * MINUTE_MS;
