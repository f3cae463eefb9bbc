import { randomBytes, randomUUID } from 'node:crypto';
import type { IdentityInput } from '@csf/contract/auth/schemas';
import type { InputOf, ReplyOf } from '@csf/contract/client';
import { MINUTE_MS } from '@csf/contract/time/seoul';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { AppError, OperatorError } from '../../../platform/errors';
import type { PublicCall } from '../../../platform/http/call';
import { type Account, withMember } from '../../../platform/members/member';
import { leaveReceipts, readReceipt } from '../../../platform/receipts';
import { authoritySettings } from '../../../providers/identity/authority-token';
import {
  fetchSignatures,
  requestSignatures,
  type SignRequest,
} from '../../../providers/identity/certificate-app';
import { newConsentId, NO_ORG } from '../../../providers/mydata/wire/transaction-ids';
import {
  firstAccountId,
  lockAccountByCi,
  passwordHashOf,
  setPasswordHash,
} from '../../members/service';
import { announce } from '../announce';
import { judgeCode, keepingCounts, textCode, toSentCode } from '../codes/challenges';
import { type Challenge, spendCode, storeChallenge } from '../codes/repository';
import { moveToLine } from '../contact';
import { findDevice, forgetDevices } from '../devices/repository';
import { forgiveGuesses, hashPassword, isSamePassword, refuseWeakPassword } from './hashing';
import { endSessions } from '../sessions/sessions';

/** Answers the very same request again, when its reply was lost. */
const RESET_DONE = { name: 'password-reset', keptMs: 10 * MINUTE_MS };

const APPROVAL_TITLE = { ko: '비밀번호 재설정', en: 'Password reset' };

/** Every device is signed out, and all but the one that asked are forgotten. */
async function replacePassword(
  context: Context,
  tx: Db,
  account: Account,
  password: string,
  deviceToken?: string,
): Promise<void> {
  await setPasswordHash(context, tx, account, await hashPassword(context, account.email, password));
  await endSessions(context, tx, account, 'password_changed');
  await forgetDevices(tx, account, await findDevice(context, tx, account, deviceToken));
  for (const feature of context.features) await feature.onPasswordReset?.(context, tx, account);
}

export async function startReset(
  call: PublicCall,
  input: IdentityInput,
): Promise<ReplyOf<'POST /auth/reset/start'>> {
  const challenge = await textCode(call, input);
  const resetId = randomUUID();
  await call.transaction((tx) => storeChallenge(call.context, tx, { resetId }, challenge));
  return { ...toSentCode(challenge), resetId };
}

/** The account is found by the CI just proved. An email proves nothing, as none is verified. */
async function prove(
  context: Context,
  tx: Db,
  resetId: string,
  code: string,
): Promise<{ challenge: Challenge; account: Account } | AppError> {
  const challenge = await judgeCode(context, tx, { resetId }, code);
  if (challenge instanceof AppError) return challenge;
  const account = await lockAccountByCi(context, tx, challenge.identity.ci);
  return account ? { challenge, account } : new AppError('person_has_no_account');
}

/** An agent's account opens other members' records. */
async function needsApproval({ db, features }: Context, account: Account): Promise<boolean> {
  for (const feature of features) if (await feature.holdsRecordsOf?.(db, account)) return true;
  return account.isAgent;
}

function askCertificateApp(
  { context, language, signal }: PublicCall,
  resetId: string,
  ci: string,
): Promise<SignRequest> {
  const { MYDATA_ORG_CODE: ourCode, IDENTITY_CA_CODE: caCode = NO_ORG } =
    context.read(authoritySettings);
  const signing = { ourCode, caCode, at: context.clock.now() };
  const title = APPROVAL_TITLE[language];
  const consents = [{ txId: newConsentId(signing), title, document: `${title} ${resetId}` }];
  return requestSignatures(context, { ci, title, signing, consents }, signal);
}

/** Asks the person's certificate app once, and refuses until they have approved there. */
async function requireApproval(
  call: PublicCall,
  resetId: string,
  challenge: Challenge,
): Promise<void> {
  const { context, signal } = call;
  let { signing } = challenge;
  if (signing) {
    const { status } = await fetchSignatures(context, signing, signal);
    if (status === 'approved') return;
    if (status !== 'pending') throw new AppError('reset_not_approved');
  } else {
    signing = await askCertificateApp(call, resetId, challenge.identity.ci);
    const waiting = { ...challenge, signing, sentAt: context.clock.now() };
    await call.transaction((tx) => storeChallenge(context, tx, { resetId }, waiting));
  }
  throw new AppError('reset_needs_approval', {
    appUrl: signing.appUrl ?? undefined,
    ios: signing.appLinks.ios ?? undefined,
    android: signing.appLinks.android ?? undefined,
  });
}

export async function confirmReset(
  call: PublicCall,
  { resetId, code, password, deviceToken }: InputOf<'POST /auth/reset/confirm'>['body'],
): Promise<{ email: string }> {
  const { context } = call;
  refuseWeakPassword(context, password, 'password', {});
  const request = [resetId, code, password].join(' ');
  const earlier = await readReceipt(context, context.db, RESET_DONE, request);
  if (earlier) return { email: earlier };

  const first = await keepingCounts(call, (tx) => prove(context, tx, resetId, code));
  if (await needsApproval(context, first.account))
    await requireApproval(call, resetId, first.challenge);

  const outcome = await keepingCounts(call, async (tx) => {
    // Again, since no lock is held while the authority is asked.
    const proved = await prove(context, tx, resetId, code);
    if (proved instanceof AppError) return proved;
    // Only now, or the refusal would let a code alone guess at the email.
    const { identity } = proved.challenge;
    refuseWeakPassword(context, password, 'password', { email: proved.account.email, identity });
    if (await isSamePassword(password, await passwordHashOf(tx, proved.account)))
      return new AppError('password_unchanged', { field: 'password' });

    await spendCode(tx, { resetId });
    // Whoever has lost the account's number needs the next sign-in's code on this one.
    const account = await moveToLine(context, tx, proved.account, identity);
    await replacePassword(context, tx, account, password, deviceToken);
    await announce(context, tx, account, 'password_reset');
    await leaveReceipts(context, tx, RESET_DONE, [request], account.email);
    return account;
  });
  await forgiveGuesses(context, outcome.email);
  return { email: outcome.email };
}

/** For the one account of a server without `identity`, whose owner proves it by having the folder. */
export async function resetOwnerPassword(
  context: Context,
): Promise<{ email: string; password: string }> {
  const password = Array.from({ length: 4 }, () => randomBytes(2).toString('hex')).join('-');
  const id = await firstAccountId(context.db);
  const email =
    id &&
    (await withMember(context, id, async (tx, member) => {
      await replacePassword(context, tx, member, password);
      return member.email;
    }));
  if (!email)
    throw new OperatorError('There is no account yet. Open the link that `personal` prints.');
  await forgiveGuesses(context, email);
  return { email, password };
}
