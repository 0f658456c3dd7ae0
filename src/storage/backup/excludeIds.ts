/** Returns the `items` whose id does not occur in `excludedItems`. */
export function excludeIds<Item extends { id: string }>(
  items: readonly Item[],
  excludedItems: readonly { id: string }[],
): Item[] {
  const excludedIds = new Set(excludedItems.map((item) => item.id));
  return items.filter((item) => !excludedIds.has(item.id));
}
