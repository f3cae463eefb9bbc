import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import type { SandboxPart } from '../core/part';
import { serveApis, type Api } from './apis/call';
import { CARD_DEBT_APIS } from './apis/card-debts';
import { CARD_APIS } from './apis/cards';
import { accountList, consents, serveCatalogue } from './apis/common';
import { DEPOSIT_APIS } from './apis/deposits';
import { loanApis } from './apis/loans';
import { mountAccessControl } from './control/access';
import { mountHoldingsControl } from './control/holdings';
import { networkOf } from './network';
import { serveAuthorize } from './oauth/authorize';
import { serveSignIn } from './oauth/sign-in';
import { serveTokens } from './oauth/token';
import { INDUSTRIES, type Industry } from './organisations';
import { MYDATA_PEOPLE } from './people';
import { servePortal } from './portal';
import { ApiRefusal, OAuthRefusal } from './wire/refusal';
import { JSON_TYPE } from './wire/scalars';
import { TRANSACTION_HEADER } from './wire/transaction-ids';

function listAt(path: string): Api {
  return { method: 'GET', path, scope: 'list', answer: accountList };
}

const APIS: Record<Industry, Api[]> = {
  bank: [consents, listAt('/accounts'), ...DEPOSIT_APIS, ...loanApis('/accounts/loan')],
  card: [consents, ...CARD_APIS, ...CARD_DEBT_APIS],
  capital: [consents, listAt('/loans'), ...loanApis('/loans')],
};

/** Puts any other error, such as a fault switch's or a broken body's, in the standard's words. */
function refusalFor(error: FastifyError, url: string): ApiRefusal | OAuthRefusal {
  if (error instanceof ApiRefusal || error instanceof OAuthRefusal) return error;
  const isCallersFault = (error.statusCode ?? 500) < 500;
  if (!url.includes('/oauth/'))
    return new ApiRefusal(isCallersFault ? '40001' : '50001', error.message);
  return isCallersFault
    ? new OAuthRefusal('invalid_request', error.message)
    : new OAuthRefusal('temporarily_unavailable', error.message, 503);
}

function refuse(reply: FastifyReply, refusal: ApiRefusal | OAuthRefusal): FastifyReply {
  return reply.code(refusal.status).type(JSON_TYPE).send(refusal.body);
}

function speakTheStandard(app: FastifyInstance): void {
  app.addHook('onRequest', async (request, reply) => {
    const id = request.headers[TRANSACTION_HEADER];
    if (id) reply.header(TRANSACTION_HEADER, id);
    reply.type(JSON_TYPE);
  });
  app.setErrorHandler<FastifyError>((error, request, reply) =>
    refuse(reply, refusalFor(error, request.url)),
  );
  app.setNotFoundHandler((request, reply) => {
    const isOtherVersion = /\/v(?!2\/)\d+\//.test(request.url);
    return refuse(reply, new ApiRefusal(isOtherVersion ? '40003' : '40401'));
  });
}

export const mydataPart: SandboxPart = {
  provider: 'mydata',
  people: MYDATA_PEOPLE,
  routes(app, world) {
    const network = networkOf(world);
    speakTheStandard(app);
    servePortal(app, network);
    serveAuthorize(app, network);
    serveSignIn(app, network);
    serveTokens(app, network);
    for (const industry of INDUSTRIES) {
      serveApis(app, network, industry, APIS[industry]);
      serveCatalogue(app, network, industry, APIS[industry]);
    }
  },
  control(app, world) {
    mountHoldingsControl(app, networkOf(world));
    mountAccessControl(app, networkOf(world));
  },
};
