/** `1234`, by which two cards of one name are told apart. Empty where no source shows it. */
export function cardEnding(maskedNumber: string): string {
  return /\d[\d*]{2,3}$/.exec(maskedNumber)?.[0] ?? '';
}

export function cardName({ name, maskedNumber }: { name: string; maskedNumber: string }): string {
  const ending = cardEnding(maskedNumber);
  return ending ? `${name} (${ending})` : name;
}
