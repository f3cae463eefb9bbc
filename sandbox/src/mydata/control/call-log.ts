import type { FastifyReply } from 'fastify';
import type { Call } from '../apis/call';

const KEPT_CALLS = 5_000;

export interface LoggedCall {
  ci: string;
  institutionId: string;
  path: string;
  apiType?: string;
  asset?: string;
  from?: string;
  to?: string;
  nextPage?: string;
  status?: number;
}

/** The latest calls, so that a test can see how a client behaved. Not saved. */
export class CallLog {
  private readonly calls: LoggedCall[] = [];

  add(call: LoggedCall): void {
    if (this.calls.push(call) > KEPT_CALLS) this.calls.shift();
  }

  record({ grant, organisation, path, apiType, asset, input }: Call, reply: FastifyReply): void {
    const logged: LoggedCall = {
      ci: grant.ci,
      institutionId: organisation.institutionId,
      path,
      apiType,
      asset,
      from: input.from_date,
      to: input.to_date,
      nextPage: input.next_page,
    };
    this.add(logged);
    reply.raw.once('finish', () => {
      logged.status = reply.statusCode;
    });
  }

  of(ci: string, institutionId: string | undefined): LoggedCall[] {
    return this.calls.filter(
      (call) => call.ci === ci && (!institutionId || call.institutionId === institutionId),
    );
  }
}
