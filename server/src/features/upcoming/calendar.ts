import { findInstitution } from '@csf/contract/institutions/directory';
import { productName } from '@csf/contract/institutions/product-name';
import type { Language } from '@csf/contract/language';
import { formatWon } from '@csf/contract/money/format';
import type { UpcomingItem } from '@csf/contract/upcoming/schemas';
import ical, { ICalAlarmType } from 'ical-generator';
import type { ReadCall } from '../../platform/http/call';
import { readUpcoming } from './read';

/** At 09:00 on the day before an all-day event. */
const ALARM_SECONDS_BEFORE = 15 * 60 * 60;

const WORDS = {
  ko: {
    name: '납부일',
    due: (what: string) => `${what} 납부일`,
    about: (won: string) => `약 ${won} (예상)`,
  },
  en: {
    name: 'Due dates',
    due: (what: string) => `${what} due`,
    about: (won: string) => `About ${won} (estimate)`,
  },
};

function nameOf({ name, institutionId }: UpcomingItem, language: Language): string {
  const institution = findInstitution(institutionId ?? '');
  if (!institution) return name;
  const shown = (language === 'en' && institution.nameEn) || institution.name;
  return productName(shown, institution.name, name);
}

/** By its month, so that it outlives a change of day. Of two in a month, that is the later one's. */
function eventIdOf({ id, date }: UpcomingItem, later: UpcomingItem[]): string {
  const month = date.slice(0, 7);
  const isLast = !later.some((other) => other.id === id && other.date.startsWith(month));
  return `${id}-${isLast ? month : date}`;
}

/** A title shows on a lock screen, so the amount is in the notes. Saving again updates the same events. */
export async function calendarOf(call: ReadCall): Promise<Uint8Array> {
  const { language, context } = call;
  const words = WORDS[language];
  const calendar = ical({
    name: words.name,
    prodId: {
      company: 'Credit Score Finance',
      product: 'Upcoming',
      language: language.toUpperCase(),
    },
  });
  const items = (await readUpcoming(call)).items.filter((each) => !each.isOwnTransfer);
  for (const [index, item] of items.entries()) {
    const won = item.amount === null ? null : formatWon(item.amount, language);
    calendar.createEvent({
      id: eventIdOf(item, items.slice(index + 1)),
      stamp: context.clock.now(),
      start: new Date(item.date),
      allDay: true,
      summary: words.due(nameOf(item, language)),
      description: won && item.isEstimate ? words.about(won) : won,
      alarms: [{ type: ICalAlarmType.display, trigger: ALARM_SECONDS_BEFORE }],
    });
  }
  return Buffer.from(calendar.toString());
}
