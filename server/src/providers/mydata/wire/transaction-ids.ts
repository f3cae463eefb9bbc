import { randomBytes, randomInt } from 'node:crypto';
import { seoulDay, seoulTime } from '@csf/contract/time/seoul';
import { toWireDay } from './scalars';
import type { Org } from '../types';

/** Stands for a party that takes no part. */
export const NO_ORG = '0000000000';

/** `x-api-tran-id`: our org code, `M` for an operator, and 14 characters that do not repeat within a day. */
export function newCallId(ourCode: string): string {
  const serial = BigInt(`0x${randomBytes(9).toString('hex')}`)
    .toString(36)
    .toUpperCase();
  return `${ourCode}M${serial.padStart(14, '0')}`;
}

export interface Signing {
  ourCode: string;
  caCode: string;
  at: Date;
}

function stamped(parties: string[], at: Date): string {
  const time = toWireDay(seoulDay(at)) + seoulTime(at).replaceAll(':', '');
  return [...parties, time, String(randomInt(1e12)).padStart(12, '0')].join('_');
}

/** `sign_tx_id`: one request to a certificate authority. */
export function newSignRequestId({ ourCode, caCode, at }: Signing): string {
  return stamped([ourCode, caCode], at);
}

/** `tx_id`: one consent. Its provider checks it with the authority, so both get the same. */
export function newConsentId(
  { ourCode, caCode, at }: Signing,
  org?: Pick<Org, 'code' | 'relayCode'>,
): string {
  return stamped(['MD', ourCode, org?.code ?? NO_ORG, org?.relayCode ?? NO_ORG, caCode], at);
}
