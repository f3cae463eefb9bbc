export function sumOf<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}

export function total(amounts: readonly number[]): number {
  return sumOf(amounts, (amount) => amount);
}

export function totalOf(items: readonly { amount: number }[]): number {
  return sumOf(items, ({ amount }) => amount);
}
