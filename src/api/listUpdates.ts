/** Replaces the element that has `item`'s ID, or puts `item` first if there is none. */
export function upsertById<Item extends {id: string}>(
  items: Item[],
  item: Item,
): Item[] {
  return items.some(({id}) => id === item.id)
    ? items.map(entry => (entry.id === item.id ? item : entry))
    : [item, ...items];
}

export function omitById<Item extends {id: string}>(
  items: Item[],
  omittedId: string,
): Item[] {
  return items.filter(({id}) => id !== omittedId);
}

/** The two lists of a console's campaigns, events or stories. */
export type ListPeriod = 'current' | 'past';
