import { PASSWORD_LENGTH } from '../input/credentials';
import { fold } from '../input/fold';

/** What someone who knows the member would try first. */
export interface OwnDetails {
  email?: string;
  identity?: { name: string; birthDate: string; phone: string } | null;
}

const PRODUCT_WORDS = ['creditscorefinance', 'creditscore', '신용점수'];
const SHORTEST_EMAIL_PART = 4;
const ANY_MARKS = String.raw`[^\p{L}\p{N}]*`;
// By their shape, since at sign-up the member's own are not yet known.
const MOBILE_NUMBER = /(?<!\d)01[016-9][ .-]?\d{3,4}[ .-]?\d{4}(?!\d)/;
const DATE = /(?<!\d)(19|20)\d\d[ ./-]?(0[1-9]|1[0-2])[ ./-]?(0[1-9]|[12]\d|3[01])(?!\d)/;

function wordsOf({ email = '', identity }: OwnDetails): string[] {
  const [mailbox = ''] = email.split('@');
  const fromEmail = [email, mailbox, ...mailbox.split(/[^a-z]/)].map(fold);
  const { name = '', birthDate = '', phone = '' } = identity ?? {};
  const fromIdentity = [name, birthDate, birthDate.slice(2), phone, phone.slice(3)].map(fold);
  return [
    ...PRODUCT_WORDS,
    ...fromEmail.filter(({ length }) => length >= SHORTEST_EMAIL_PART),
    ...fromIdentity,
  ]
    .filter(Boolean)
    .sort((first, second) => second.length - first.length);
}

/** Such details may be in a password, as long as the rest would do without them. */
export function restsOnOwnDetails(
  password: string,
  details: OwnDetails,
  isCommon: (password: string) => boolean,
): boolean {
  const whole = password.toLowerCase();
  const words = wordsOf(details).map((word) => [...word].join(ANY_MARKS));
  const guessable = [MOBILE_NUMBER.source, DATE.source, ...words].join('|');
  const rest = whole.replace(new RegExp(guessable, 'gu'), '');
  return rest !== whole && ([...rest].length < PASSWORD_LENGTH.min || isCommon(rest));
}
