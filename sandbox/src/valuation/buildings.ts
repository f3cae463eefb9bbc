import { ROADS, type Road } from './roads';

/** The buildings, their names and their codes are made up. */
export interface Building {
  /** 25 digits, like the address system's building number. */
  code: string;
  road: Road;
  number: number;
  lot: number;
  name: string;
  postcode: string;
  use: 'flats' | 'villa' | 'offices';
}

const HIGHEST_NUMBER = 600;
const CODE_PREFIX = '9'.repeat(17);
const NAMES = ['푸른솔', '해오름', '한빛', '은행나무', '별빛', '가온', '새터'];
const SUFFIXES = { flats: '아파트', villa: '빌라', offices: '빌딩' };

function digits(value: number): string {
  return String(value).padStart(4, '0');
}

function useOf(number: number): Building['use'] {
  if (number % 50 === 0) return 'offices';
  return number % 4 === 0 ? 'villa' : 'flats';
}

function buildingAt(road: Road, roadIndex: number, number: number): Building {
  const use = useOf(number);
  const place = road.neighbourhood.replace(/(?<=..)동?(\d가)?$|(?<=..)동\d가$/, '');
  return {
    code: CODE_PREFIX + digits(roadIndex) + digits(number),
    road,
    number,
    lot: ((number * 37) % 887) + 1,
    name: `${place}${NAMES[(number + roadIndex) % NAMES.length]}${SUFFIXES[use]}`,
    postcode: String(4000 + roadIndex * 1200 + Math.floor(number / 20)).padStart(5, '0'),
    use,
  };
}

export function findBuilding(code: string): Building | undefined {
  const roadIndex = Number(code.slice(-8, -4));
  const number = Number(code.slice(-4));
  const road = ROADS[roadIndex];
  if (!road || number < 1 || number > HIGHEST_NUMBER) return undefined;
  const building = buildingAt(road, roadIndex, number);
  return building.code === code ? building : undefined;
}

function placeOf({ region, district }: Road): string {
  return `${region} ${district}`.trim();
}

export function roadAddressOf({ road, number }: Building): string {
  return `${placeOf(road)} ${road.name} ${number}`;
}

export function lotAddressOf({ road, lot, name }: Building): string {
  return `${placeOf(road)} ${road.neighbourhood} ${lot} ${name}`;
}

let everyBuilding: Building[] | undefined;

function allBuildings(): Building[] {
  everyBuilding ??= ROADS.flatMap((road, roadIndex) =>
    Array.from({ length: HIGHEST_NUMBER }, (_, index) => buildingAt(road, roadIndex, index + 1)),
  );
  return everyBuilding;
}

function hasWord({ road, name }: Building, word: string): boolean {
  const names = [road.region, road.district, road.neighbourhood, road.name, name];
  return names.some((entry) => entry.includes(word.replace(/(?<=..)시$/, '')));
}

/** Every word must be in the address. A number is a road's building, or else a lot. */
export function searchBuildings(keyword: string): Building[] {
  const parts = keyword.replace(/(?<=[로길동가])(\d+)(?= |$)/g, ' $1').split(' ');
  const words = parts.filter((part) => !/^[\d-]*$/.test(part));
  const numbers = parts.filter((part) => /^\d[\d-]*$/.test(part));
  return allBuildings().filter((building) => {
    const number = words.includes(building.road.name) ? building.number : building.lot;
    return (
      numbers.every((part) => part === String(number)) &&
      words.every((word) => hasWord(building, word))
    );
  });
}
