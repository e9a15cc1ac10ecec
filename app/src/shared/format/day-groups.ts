export interface DayGroup<Item> {
  title: string;
  data: Item[];
}

/** In the shape that a SectionList takes, with each day where its first item stood. */
export function groupByDay<Item>(
  items: Item[],
  dayOf: (item: Item) => string,
): DayGroup<Item>[] {
  const days = new Map<string, Item[]>();
  for (const item of items) {
    const title = dayOf(item);
    days.set(title, [...(days.get(title) ?? []), item]);
  }
  return [...days].map(([title, data]) => ({ title, data }));
}
