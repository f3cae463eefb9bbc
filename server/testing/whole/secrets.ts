import { TEST_PASSWORD } from '../client';
import { ANSWER, type FullMember, LOAN_REQUEST, PLATE, QUESTION } from './full-member';

/** What no dump or log may show of this member. Each is too long to turn up in ciphertext by chance. */
export async function secretsOf({ member, ids }: FullMember): Promise<string[]> {
  const { items: accounts } = await member.call('GET /accounts');
  const { items: entries } = await member.call('GET /accounts/:id/transactions', {
    params: { id: ids.account },
  });
  const { items: purchases } = await member.call('GET /cards/transactions');
  const { name, birthDate, phone } = member.person;
  const { accessToken, refreshToken, user } = member.session;
  return [
    ...[name, birthDate, phone, user.email, TEST_PASSWORD, accessToken, refreshToken],
    ...[
      PLATE,
      QUESTION,
      ANSWER,
      `:${LOAN_REQUEST.amount}`,
      `,${LOAN_REQUEST.amount},`,
      '"score"',
      'kakaobank',
    ],
    ...accounts.map((account) => account.name),
    ...entries.flatMap((entry) => entry.memo ?? []),
    ...purchases.flatMap((purchase) => purchase.merchant ?? []),
  ].filter((secret) => Buffer.byteLength(secret) >= 6);
}
