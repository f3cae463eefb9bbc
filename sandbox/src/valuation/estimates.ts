import { addDays, daysBetween, weekday } from '@csf/contract/time/seoul';
import { randomFrom } from '../core/random';
import { Refusal } from '../core/refusal';
import { findBuilding, roadAddressOf } from './buildings';

interface Price {
  estimate: number;
  low: number;
  high: number;
  as_of: string;
}

/** Each model with a made-up price when new. */
const MODELS: [string, number][] = [
  ['기아 모닝', 15_000_000],
  ['현대 아반떼', 24_000_000],
  ['현대 쏘나타', 32_000_000],
  ['기아 K5', 31_000_000],
  ['기아 스포티지', 33_000_000],
  ['기아 쏘렌토', 41_000_000],
  ['현대 그랜저', 44_000_000],
  ['제네시스 G80', 66_000_000],
];
const VALUE_KEPT_EACH_YEAR = 0.87;
const SCRAP_VALUE = 600_000;
const UNREGISTERED_SERIAL = '9999';
const YEARLY_HOUSE_PRICE_RISE = 1.03;

/** Prices are published each Monday. */
function publishedOn(today: string): string {
  return addDays(today, -((weekday(today) + 6) % 7));
}

function yearsSince(year: number, day: string): number {
  return daysBetween(`${year}-01-01`, day) / 365;
}

function priceOf(value: number, step: number, asOf: string): Price {
  const rounded = (share: number): number => Math.round((value * share) / step) * step;
  return { estimate: rounded(1), low: rounded(0.94), high: rounded(1.06), as_of: asOf };
}

/** A plate's form tells roughly when it was issued. */
function modelYears(plate: string): [number, number] {
  if (/^\d{3}/.test(plate)) return [2020, 2026];
  return /^\d/.test(plate) || /[아바사자배]\d{4}$/.test(plate) ? [2012, 2019] : [1995, 2003];
}

export function vehicleEstimate(plate: string, today: string): object {
  if (plate.endsWith(UNREGISTERED_SERIAL)) {
    throw new Refusal(404, 'unknown_vehicle', 'No vehicle is registered under this plate');
  }
  const random = randomFrom('vehicle', plate);
  const year = random.int(...modelYears(plate));
  const [model, newPrice] = random.pick(MODELS);
  const asOf = publishedOn(today);
  const value = newPrice * VALUE_KEPT_EACH_YEAR ** Math.max(0, yearsSince(year, asOf));
  return { model, model_year: year, ...priceOf(Math.max(SCRAP_VALUE, value), 10_000, asOf) };
}

export function propertyEstimate(code: string, today: string): object {
  const building = findBuilding(code);
  if (!building) throw new Refusal(404, 'unknown_building', 'No building has this code');
  if (building.use === 'offices') throw new Refusal(422, 'not_priced', 'Only homes are priced');
  const random = randomFrom('property', code);
  const isFlat = building.use === 'flats';
  const area = random.pick(isFlat ? [59.9, 74.8, 84.9, 114.7] : [38.2, 46.5, 56.1]);
  const quality = (random.int(85, 115) / 100) * (isFlat ? 1 : 0.5);
  const asOf = publishedOn(today);
  const market = YEARLY_HOUSE_PRICE_RISE ** yearsSince(2027, asOf);
  return {
    road_address: roadAddressOf(building),
    building_name: building.name,
    area_m2: area,
    ...priceOf(building.road.unitPrice * area * quality * market, 1_000_000, asOf),
  };
}
