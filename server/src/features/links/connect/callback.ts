import { z } from 'zod';
import type { Context } from '../../../platform/context';
import { operatorSettings } from '../../../platform/settings';
import { mydataSettings } from '../../../providers/mydata/settings';
import { DIRECT, returnSlotOf } from './state';

export const CALLBACK_PATH = '/link/callback';

const part = z.string().max(128).optional().catch(undefined);
const outcome = z.object({ code: part, state: part, error: part });

function webReturn(context: Context): string {
  return `${context.read(operatorSettings).PUBLIC_URL}/link/return`;
}

/** The only addresses that the callback hands on to. A `state` names one by its place, from 1. */
function allowedReturns(context: Context): string[] {
  const { MYDATA_APP_SCHEME, MYDATA_RETURN_URLS } = context.read(mydataSettings);
  return [webReturn(context), MYDATA_APP_SCHEME, ...MYDATA_RETURN_URLS];
}

/** Any other address goes to the bank as it is, and the bank takes it only if it is registered. */
export function returnSlotFor(context: Context, redirectUri: string): number {
  if (!context.read(mydataSettings).MYDATA_SERVER_CALLBACK) return DIRECT;
  return allowedReturns(context).indexOf(redirectUri) + 1;
}

/** The `redirect_uri` that the bank knows a sign-in by. */
export function callbackOf(context: Context, state: string, redirectUri: string): string {
  if (returnSlotOf(state) === DIRECT) return redirectUri;
  return context.read(operatorSettings).PUBLIC_URL + CALLBACK_PATH;
}

/** Passes a bank's answer to the app. It trusts none of it: `POST /links` checks the `state`. */
export function handOn(context: Context, query: unknown): string {
  const answer = outcome.parse(query);
  const allowed = allowedReturns(context)[returnSlotOf(answer.state ?? '') - 1];
  const address = new URL(allowed ?? webReturn(context));
  for (const [name, value] of Object.entries(answer)) {
    if (value !== undefined) address.searchParams.set(name, value);
  }
  return address.href;
}
