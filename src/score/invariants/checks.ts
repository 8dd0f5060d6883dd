export type ReportViolation = (message: string) => void;

export function isIntegerInRange(value: number, minimum: number, maximum: number): boolean {
  return Number.isInteger(value) && value >= minimum && value <= maximum;
}

export function isAscending<Item>(
  items: readonly Item[],
  compare: (left: Item, right: Item) => number,
): boolean {
  return items.every((item, index) => index === 0 || compare(items[index - 1], item) <= 0);
}

export function hasUniqueIds(items: readonly { readonly id: string }[]): boolean {
  return new Set(items.map((item) => item.id)).size === items.length;
}
