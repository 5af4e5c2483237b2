/** Filters `items`, but returns the same array if all pass, so that nothing is saved or rendered again. */
export function keepItems<Item>(
  items: Item[],
  predicate: (item: Item) => boolean,
): Item[] {
  return items.every(predicate) ? items : items.filter(predicate);
}
