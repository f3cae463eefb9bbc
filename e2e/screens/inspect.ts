import { INSTITUTIONS } from '@csf/contract/institutions/directory';
import type { Language } from '@csf/contract/language';
import type { Page } from '@playwright/test';

/** The fields of a reply that hold what a person, a merchant or an institution wrote. */
const OWN_DATA = new Set([
  'name',
  'memo',
  'merchant',
  'counterparty',
  'product',
  'body',
  'preview',
  'email',
  'fileName',
  'query',
  'description',
  'who',
  'channels',
  'bonusConditions',
  'notes',
]);

const FOREIGN: Record<Language, RegExp> = { en: /[가-힣ㄱ-ㅎ]/, ko: /[a-z]{3}/ };

/** Addresses, the other language's own name, and the names of products and browsers. */
const AT_HOME_ANYWHERE =
  /\S+@\S+|[\w.-]*\.(kr|com|xlsx?|csv|zip|pfx|p12|der|key|ics)\b|한국어|English|Chrome|Linux|Excel/g;

/** Korean that the English gives on purpose: what to type, tap or ask for elsewhere. */
const QUOTED = [
  '서울30가1234',
  'ㅅㅌㅂㅅ',
  '전 국민 무료신용조회',
  '여신거래 안심차단',
  '관리 (Manage)',
  '거래내역 다운로드',
  '신속채무조정',
  '신용점수 올리기”',
  '비금융정보 등록',
  '채무조정 요청권',
];

/** Gathers the members' own data from the replies that the page gets. */
export function watchOwnData(page: Page): Set<string> {
  const data = new Set(QUOTED);
  function keep(key: string, value: unknown): unknown {
    if (!OWN_DATA.has(key)) return value;
    for (const each of [value].flat()) {
      if (typeof each !== 'string' || !each) continue;
      data.add(each);
      // English gives the institution its English name, and leaves the product its own.
      const owner = INSTITUTIONS.find(({ name }) => each.startsWith(`${name} `));
      if (owner) data.add(each.replace(owner.name, owner.nameEn));
    }
    return value;
  }
  page.on('response', async (reply) => {
    if (!reply.headers()['content-type']?.includes('json')) return;
    JSON.parse(await reply.text().catch(() => 'null'), keep);
  });
  return data;
}

/** Whatever is shown or spoken, labels and placeholders too, that is in the other language. */
export async function foreignText(
  page: Page,
  language: Language,
  ownData: Set<string>,
): Promise<string[]> {
  const texts = await page.evaluate(() =>
    [...document.body.querySelectorAll('*')]
      .filter((element) => (element.closest('select') ?? element).checkVisibility())
      .flatMap((element) => [
        ...[...element.childNodes].map((node) => (node instanceof Text ? node.data : null)),
        ...['aria-label', 'aria-valuetext', 'placeholder'].map((key) => element.getAttribute(key)),
      ])
      .filter((text) => text !== null),
  );
  const longestFirst = [...ownData].sort((first, second) => second.length - first.length);
  const ours = (text: string): string =>
    longestFirst.reduce(
      (rest, data) => rest.replaceAll(data, ''),
      text.replace(AT_HOME_ANYWHERE, ''),
    );
  const isForeign = (text: string): boolean => FOREIGN[language].test(text);
  return [...new Set(texts)].filter((text) => isForeign(text) && isForeign(ours(text)));
}

/** Text and controls that reach past the side of their card, their button or the window. */
export function overflowing(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    function sticksOut({ left, right }: DOMRect, from: Element | null): boolean {
      for (let box = from; box; box = box.parentElement) {
        const style = getComputedStyle(box);
        // A row that is made to scroll sideways, or a line that ends in an ellipsis.
        if (style.overflowX === 'auto' || style.textOverflow === 'ellipsis') return false;
        if (style.overflowX === 'visible' && style.backgroundColor === 'rgba(0, 0, 0, 0)') continue;
        const edges = box.getBoundingClientRect();
        if (left < edges.left - 1 || right > edges.right + 1) return true;
      }
      return false;
    }
    const range = document.createRange();
    return [...document.body.querySelectorAll('[dir], [role], button, input, select, svg text')]
      .filter((element) => element.checkVisibility())
      .filter((element) => {
        if (sticksOut(element.getBoundingClientRect(), element.parentElement)) return true;
        // A space at the end of a line may hang over.
        if (
          !element.matches('[dir]:not(input, textarea)') ||
          element.scrollWidth <= element.clientWidth + 1
        )
          return false;
        range.selectNodeContents(element);
        return sticksOut(range.getBoundingClientRect(), element);
      })
      .map((element) => (element.ariaLabel ?? element.textContent).slice(0, 60));
  });
}

/** English words and amounts that a line's end cuts in two. An address, a file name and a soft hyphen may be. */
export function brokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const range = document.createRange();
    function brokenIn(node: Node): string[] {
      if (!(node instanceof Text) || /@|\w\.[a-z]{2}/.test(node.data)) return [];
      return [...node.data.matchAll(/(?<![A-Za-z\u00AD])[A-Za-z]{2,}|[-+]?₩[\d,]*\d/g)]
        .filter(({ index, 0: word }) => {
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const pieces = [...range.getClientRects()].filter(({ width }) => width > 0);
          return pieces.some(({ top }) => top > pieces[0].top + pieces[0].height / 2);
        })
        .map(([word]) => word);
    }
    return [...document.body.querySelectorAll('[dir]')]
      .filter((element) => element.checkVisibility())
      .flatMap((element) => [...element.childNodes].flatMap(brokenIn));
  });
}
