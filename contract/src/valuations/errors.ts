import type { ErrorTable } from '../error';

export const valuationsErrors = {
  plate_empty: { status: 400, ko: '차량 번호를 입력해 주세요.', en: 'Enter the plate number.' },
  plate_invalid: {
    status: 400,
    ko: '차량 번호를 123가4567처럼 입력해 주세요.',
    en: 'Write the plate like 123가4567.',
  },
  plate_region: {
    status: 400,
    ko: '지역명이 있는 번호는 서울30가1234처럼 시·도 이름과 숫자 1~2자리로 시작해요.',
    en: 'A regional plate starts with a city or province and 1 or 2 digits, like 서울30가1234.',
  },
  plate_class: {
    status: 400,
    ko: '앞 번호는 01~99 또는 100~999예요.',
    en: 'The number before the letter is 01 to 99, or 100 to 999.',
  },
  plate_letter: {
    status: 400,
    ko: '번호판에 쓰이지 않는 글자예요. 가운데 한글을 확인해 주세요.',
    en: 'Plates do not use that letter. Check the Hangul letter in the middle.',
  },
  plate_keyboard: {
    status: 400,
    ko: '자판이 영문으로 되어 있어요. 한글로 바꿔 입력해 주세요.',
    en: 'The keyboard is set to English. Switch it to Korean for the letter.',
  },
  plate_serial: {
    status: 400,
    ko: '뒤 번호는 0100~9999 사이의 숫자 4자리예요.',
    en: 'A plate ends in 4 digits, from 0100 to 9999.',
  },
  plate_unsupported: {
    status: 400,
    ko: '외교·군용·임시 번호판은 시세를 조회할 수 없어요.',
    en: 'Diplomatic, military and temporary plates cannot be valued.',
  },
  plate_unregistered: {
    status: 400,
    ko: '등록된 차량을 찾지 못했어요. 번호를 확인해 주세요.',
    en: 'No vehicle is registered under that plate. Check the number.',
  },
  address_query_short: {
    status: 400,
    ko: '도로명, 동 이름이나 건물 이름을 두 글자 이상 입력해 주세요.',
    en: 'Enter at least two letters of a road, neighbourhood or building name.',
  },
  address_query_long: {
    status: 400,
    ko: '검색어가 너무 길어요. 도로명과 건물 번호만 40자 이내로 입력해 주세요.',
    en: 'That is too long. Enter just the road and building number, in 40 characters or fewer.',
  },
  address_query_broad: {
    status: 400,
    ko: '검색 범위가 너무 넓어요. 도로명이나 건물 이름을 함께 입력해 주세요.',
    en: 'That matches too much. Add a road or building name.',
  },
  address_unknown: {
    status: 400,
    ko: '주소를 검색한 뒤 결과에서 선택해 주세요.',
    en: 'Search for the address, and pick it from the results.',
  },
  property_unpriced: {
    status: 400,
    ko: '이 건물은 시세 정보가 없어요. 주택만 조회할 수 있어요.',
    en: 'There is no price for this building. Only homes can be valued.',
  },
  valuation_subject: {
    status: 400,
    ko: '차량 번호(plate)와 검색한 주소(addressId) 중 하나만 보내 주세요.',
    en: 'Send either a plate or the addressId of a searched address.',
  },
  valuation_limit: {
    status: 409,
    ko: ({ limit }) => `시세는 ${limit}개까지 보관해요. 지난 시세를 삭제하고 다시 시도해 주세요.`,
    en: ({ limit }) => `You can keep ${limit} valuations. Delete an old one and try again.`,
  },
} satisfies ErrorTable;
