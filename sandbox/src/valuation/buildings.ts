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

interface Street {
  road: Road;
  buildings: Building[];
  /** Every name on the road, so that a search can pass over a whole road at once. */
  buildingNames: string;
}

let streets: Street[] | undefined;

function allStreets(): Street[] {
  streets ??= ROADS.map((road, roadIndex) => {
    const buildings = Array.from({ length: HIGHEST_NUMBER }, (_, index) =>
      buildingAt(road, roadIndex, index + 1),
    );
    const buildingNames = [...new Set(buildings.map((building) => building.name))].join(' ');
    return { road, buildings, buildingNames };
  });
  return streets;
}

/** Every word must be in the address. A number is a road's building, or else a lot. */
export function searchBuildings(keyword: string): Building[] {
  const parts = keyword.replace(/(?<=[로길동가])(\d+)(?= |$)/g, ' $1').split(' ');
  const words = parts
    .filter((part) => !/^[\d-]*$/.test(part))
    .map((word) => word.replace(/(?<=..)시$/, ''));
  const numbers = parts.filter((part) => /^\d[\d-]*$/.test(part));

  return allStreets().flatMap(({ road, buildings, buildingNames }) => {
    const place = `${placeOf(road)} ${road.neighbourhood} ${road.name}`;
    const nameWords = words.filter((word) => !place.includes(word));
    if (nameWords.some((word) => !buildingNames.includes(word))) return [];
    const numbering = words.includes(road.name) ? 'number' : 'lot';
    return buildings.filter(
      (building) =>
        numbers.every((part) => part === String(building[numbering])) &&
        nameWords.every((word) => building.name.includes(word)),
    );
  });
}
