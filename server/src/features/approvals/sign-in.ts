import type { CertificateSignIn, CertificateUpload } from '@csf/contract/approvals/schemas';
import type { Session } from '@csf/contract/auth/schemas';
import { AppError } from '../../platform/errors';
import type { MemberCall, PublicCall, ReadCall } from '../../platform/http/call';
import { ownerOfDevice, startSession } from '../auth/service';
import { lockAccountByCi } from '../members/service';
import { openForMember, openForStranger } from './files/queue';
import { hasOptedIn, optIn, optOut } from './repository';
import { identify } from './signer';

/** A person with no account and a member who has not opted in get the same answer. */
export async function signInByFile(
  call: PublicCall,
  upload: CertificateUpload,
  deviceToken: string | undefined,
): Promise<Session> {
  // A known device only spares its owner the strangers' line. The certificate decides who signs in.
  const ownerId = deviceToken && (await ownerOfDevice(call.context.db, deviceToken));
  const opened = ownerId ? openForMember(call, ownerId, upload) : openForStranger(call, upload);
  const { ci } = await identify(call, await opened);
  return call.transaction(async (tx) => {
    const account = await lockAccountByCi(call.context, tx, ci);
    if (!account || !(await hasOptedIn(tx, account))) throw new AppError('certificate_sign_in_off');
    return startSession(call, tx, account, deviceToken);
  });
}

export async function showCertificateSignIn(call: ReadCall): Promise<CertificateSignIn> {
  return { enabled: await hasOptedIn(call.context.db, call.member) };
}

export function setCertificateSignIn(
  call: MemberCall<CertificateSignIn>,
  enabled: boolean,
): Promise<CertificateSignIn> {
  return call.commit(async (tx, member) => {
    if (enabled) await optIn(tx, member, call.context.clock.now());
    else await optOut(tx, member);
    return { enabled };
  });
}
