/** A product under its institution's shown name. Its own may hold the Korean one already. */
export function productName(shownName: string, koreanName: string, name: string): string {
  return `${shownName} ${name.replace(koreanName, '').trim()}`.trim();
}
