import type { BankPage } from '@csf/contract/links/schemas';
import { z } from 'zod';
import type { Context } from '../../../platform/context';
import { faultOfOAuthError, MyDataError } from '../faults';
import { readOAuthReply } from './oauth-reply';
import { appAddress, webAddress } from '../wire/scalars';
import { mydataSettings } from '../settings';
import { send } from '../wire/transport';
import type { Org } from '../types';

type Destination = Pick<BankPage, 'url' | 'app'>;

const appStyle = z
  .object({
    app_scheme_iOS: appAddress,
    install_url_iOS: appAddress,
    app_scheme_android: appAddress,
    install_url_android: appAddress,
  })
  .transform((reply): Destination => ({
    url: null,
    app: {
      ios: { openUrl: reply.app_scheme_iOS, installUrl: reply.install_url_iOS },
      android: { openUrl: reply.app_scheme_android, installUrl: reply.install_url_android },
    },
  }));

function readRedirect(location: unknown): Destination {
  // A refusal is a redirect too: to our own callback, with the error in its query.
  const address = z.url().safeParse(location).data;
  const error = address && new URL(address).searchParams.get('error');
  if (error) throw new MyDataError(faultOfOAuthError(error), 'authorize_refused');
  const url = webAddress.safeParse(address).data;
  if (!url) throw new MyDataError('bad_reply', 'bad_location');
  return { url, app: null };
}

/** Asks where the member signs in. The call needs headers, so the server makes it, not the browser. */
export async function findSignInPage(
  context: Context,
  org: Org,
  request: { ci: string; redirectUri: string; state: string },
  signal: AbortSignal,
): Promise<Destination> {
  const settings = context.read(mydataSettings);
  const reply = await send(context, {
    path: `${org.baseUrl}/v2/oauth/2.0/authorize`,
    party: `mydata:${org.institutionId}`,
    headers: { 'x-user-ci': request.ci },
    query: {
      org_code: org.code,
      response_type: 'code',
      client_id: settings.MYDATA_CLIENT_ID,
      redirect_uri: request.redirectUri,
      app_scheme: settings.MYDATA_APP_SCHEME,
      state: request.state,
    },
    signal,
  });
  return reply.status === 302
    ? readRedirect(reply.headers.location)
    : readOAuthReply(reply, appStyle);
}
