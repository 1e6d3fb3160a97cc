export function isNonEmpty<Item>(items: Item[]): items is [Item, ...Item[]] {
  return items.length > 0
}

/** Groups are in the order of their first items. Hermes has no `Map.groupBy`. */
export function groupItems<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Map<string, [Item, ...Item[]]> {
  const groups = new Map<string, [Item, ...Item[]]>()
  for (const item of items) {
    const key = getKey(item)
    const group = groups.get(key)
    if (group) group.push(item)
    else groups.set(key, [item])
  }
  return groups
}
