import { findInstitution } from '@csf/contract/institutions/directory';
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

function nameOf({ kind, name, institutionId }: UpcomingItem, language: Language): string {
  const institution = findInstitution(institutionId ?? '');
  const creditor = (language === 'en' && institution?.nameEn) || institution?.name;
  if (!creditor) return name;
  return kind === 'card_bill' ? creditor : `${creditor} ${name}`;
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
  for (const item of (await readUpcoming(call)).items.filter((each) => !each.isOwnTransfer)) {
    const won = item.amount === null ? null : formatWon(item.amount, language);
    calendar.createEvent({
      id: `${item.id}-${item.date}`,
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
