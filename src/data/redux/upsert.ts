export function upserted<Item extends {id: string}>(
  items: readonly Item[],
  item: Item,
): Item[] {
  return items.some(({id}) => id === item.id)
    ? items.map(old => (old.id === item.id ? item : old))
    : [...items, item];
}
