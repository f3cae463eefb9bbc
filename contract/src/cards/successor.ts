export interface IssuedCard {
  id: string;
  name: string;
  kind: 'credit' | 'debit';
  /** It appeared in the list from which the closed card had gone. */
  isNew: boolean;
}

/** The issuer's open card that took a closed one's place: the only new one, or its namesake. */
export function successorOf(
  closed: Pick<IssuedCard, 'name' | 'kind'>,
  open: readonly IssuedCard[],
): IssuedCard | undefined {
  const ofKind = open.filter(({ kind }) => kind === closed.kind);
  const namesakes = ofKind.filter(({ name }) => name === closed.name);
  const isNew = (card: IssuedCard): boolean => card.isNew;
  return [namesakes.filter(isNew), namesakes, ofKind.filter(isNew)].find(
    (cards) => cards.length === 1,
  )?.[0];
}
