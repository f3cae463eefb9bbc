import { convertHangulToQwerty, hasBatchim } from 'es-hangul';
import type { Reading } from '../input/reading';
import { cleanText } from '../input/text';

const REGIONS = new Set(
  '서울 부산 대구 인천 광주 대전 울산 세종 경기 강원 충북 충남 전북 전남 경북 경남 제주'.split(' '),
);
const PRIVATE_LETTERS = '가나다라마거너더러머버서어저고노도로모보소오조구누두루무부수우주';
const TRADE_AND_RENTAL_LETTERS = '아바사자배하허호';
const LETTERS = new Set(PRIVATE_LETTERS + TRADE_AND_RENTAL_LETTERS);
/** Diplomatic, temporary and military plates, which have no market price. */
const UNSUPPORTED = /^(외교|영사|준외|준영|국기|대표|협정|임)\d|^\d+[국합육해공임]\d+$/;
const PARTS = /^(?<region>\D*)(?<digits>\d+)(?<letter>\D+)(?<serial>\d*)$/;
const LOWEST_SERIAL = 100;
const BY_KEYSTROKES = new Map(
  [...REGIONS, ...LETTERS].map((hangul) => [convertHangulToQwerty(hangul), hangul]),
);

function compact(text: string): string {
  return cleanText(text).replace(/[ .·-]/g, '');
}

function isLetter(letter: string, digits: string): boolean {
  if (LETTERS.has(letter)) return true;
  // Plates from before 1996, with one digit, used further letters, of which no list is published.
  return digits.length === 1 && /^[가-힣]$/.test(letter) && !hasBatchim(letter);
}

function readHangulPlate(plate: string): Reading<string> {
  if (plate === '') return { ok: false, problem: 'plate_empty' };
  if (UNSUPPORTED.test(plate)) return { ok: false, problem: 'plate_unsupported' };
  const parts = PARTS.exec(plate)?.groups;
  if (!parts) return { ok: false, problem: 'plate_invalid' };

  const { region = '', digits = '', letter = '', serial = '' } = parts;
  if (region !== '' && (!REGIONS.has(region) || digits.length > 2)) {
    return { ok: false, problem: 'plate_region' };
  }
  const classPattern = region === '' ? /^(\d\d|[1-9]\d\d)$/ : /^\d\d?$/;
  if (!classPattern.test(digits) || Number(digits) === 0) {
    return { ok: false, problem: 'plate_class' };
  }
  if (!isLetter(letter, digits)) return { ok: false, problem: 'plate_letter' };
  if (serial.length !== 4 || Number(serial) < LOWEST_SERIAL) {
    return { ok: false, problem: 'plate_serial' };
  }
  return { ok: true, value: plate };
}

/** The plate that was meant when the keyboard was left in English: `12rk3456` is `12가3456`. */
export function suggestPlate(text: string): string | null {
  const plate = compact(text);
  if (!/[a-z]/i.test(plate)) return null;
  const retyped = plate.replace(
    /[a-z]+/gi,
    (keys) => BY_KEYSTROKES.get(keys.toLowerCase()) ?? keys,
  );
  return readHangulPlate(retyped).ok ? retyped : null;
}

/** Reads every form of plate issued since 1973, and gives it without spaces. */
export function readPlate(text: string): Reading<string> {
  if (suggestPlate(text) !== null) return { ok: false, problem: 'plate_keyboard' };
  return readHangulPlate(compact(text));
}
