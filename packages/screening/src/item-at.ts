/** An item, or nothing before a list's start. Engines treat a negative index as a property's name, which is slow. */
export function itemAt<Item>(
  items: readonly Item[],
  at: number,
): Item | undefined {
  return at < 0 ? undefined : items[at];
}
