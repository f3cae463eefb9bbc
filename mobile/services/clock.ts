import { seoulDay } from '@csf/contract/time/seoul';

// The Date header has whole seconds and arrives late, so a small gap is noise.
const NOISE_MS = 3000;

let skewMs = 0;

export function noteServerDate(header: string | null): void {
  const gap = Date.parse(header ?? '') - Date.now();
  if (!Number.isNaN(gap)) skewMs = Math.abs(gap) > NOISE_MS ? gap : 0;
}

/** Now by the server's clock, so that its deadlines hold on a phone whose clock is wrong. */
export function serverNow(): number {
  return Date.now() + skewMs;
}

/** The day in Seoul, by the same clock. */
export function serverToday(): string {
  return seoulDay(new Date(serverNow()));
}
