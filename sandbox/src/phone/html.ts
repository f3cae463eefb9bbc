import { htmlEscape } from 'escape-goat';

/** Markup that is safe to send. Only the `html` tag and constants should make one. */
export class Html {
  constructor(readonly markup: string) {}
}

type Hole = Html | string | number | null | undefined | false | readonly Hole[];

function render(hole: Hole): string {
  if (hole instanceof Html) return hole.markup;
  if (typeof hole === 'string' || typeof hole === 'number') return htmlEscape(String(hole));
  return hole ? hole.map(render).join('') : '';
}

/** Escapes every value that is not already `Html`. Lists are joined, and absent values dropped. */
export function html(strings: TemplateStringsArray, ...holes: Hole[]): Html {
  return new Html(strings.map((text, index) => text + render(holes[index])).join(''));
}
