import { addDays, addMonths, seoulInstant, shiftMonth } from '@csf/contract/time/seoul';
import { z } from 'zod';
import { ApiRefusal } from '../wire/refusal';
import { readInput } from '../wire/requests';
import { dayField, monthField } from '../wire/scalars';
import type { Call } from './call';

const KEPT_MONTHS = 60;

/** Whether an instant falls on one of the days asked for. */
export type Window = (at: number) => boolean;

function monthsBack({ apiType }: Call): number {
  return apiType === 'user-consent' || apiType === 'user-refresh' ? 12 : KEPT_MONTHS;
}

function isNarrow({ apiType, organisation }: Call): boolean {
  return apiType === 'scheduled' || organisation.quirks.narrowWindows;
}

/** Both ends count. Scheduled calls span 31 days at most, or 3 months for a loan. */
export function dayWindow(call: Call, rows: 'ordinary' | 'loan' = 'ordinary'): Window {
  const input = readInput(z.object({ from_date: dayField, to_date: dayField }), call.input);
  const { from_date: from, to_date: to } = input;
  const today = call.network.today();
  if (from > to || to > today) throw new ApiRefusal('40001', 'to_date');
  if (from <= addMonths(today, -KEPT_MONTHS)) throw new ApiRefusal('40304');
  if (from <= addMonths(today, -monthsBack(call))) throw new ApiRefusal('40004');
  const firstDayTooFar = rows === 'loan' ? addMonths(from, 3) : addDays(from, 31);
  if (isNarrow(call) && to >= firstDayTooFar) throw new ApiRefusal('40004');
  const start = seoulInstant(from).getTime();
  const end = seoulInstant(addDays(to, 1)).getTime();
  return (at) => at >= start && at < end;
}

/** The months asked for, newest first. */
export function monthWindow(call: Call): string[] {
  const input = readInput(z.object({ from_month: monthField, to_month: monthField }), call.input);
  const { from_month: from, to_month: to } = input;
  const thisMonth = call.network.today().slice(0, 7);
  if (from > to || to > thisMonth) throw new ApiRefusal('40001', 'to_month');
  if (from < shiftMonth(thisMonth, -KEPT_MONTHS)) throw new ApiRefusal('40304');
  if (from < shiftMonth(thisMonth, -monthsBack(call))) throw new ApiRefusal('40004');
  if (isNarrow(call) && to >= shiftMonth(from, 3)) throw new ApiRefusal('40004');
  const months: string[] = [];
  for (let month = to; month >= from; month = shiftMonth(month, -1)) months.push(month);
  return months;
}
