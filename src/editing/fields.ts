import { compareFractions } from '@/src/score/fraction';
import type { Fraction } from '@/src/score/types';

/** Returns `object` with the optional field `key` set, or removed when `value` is `undefined`, `false` or empty. */
export function setField<Target extends object, Key extends keyof Target>(
  object: Target,
  key: Key,
  value: Target[Key] | false | undefined,
): Target {
  const isAbsent =
    value === undefined || value === false || value === '' || (Array.isArray(value) && value.length === 0);
  if (!isAbsent) return object[key] === value ? object : { ...object, [key]: value };
  if (!(key in object)) return object;
  const { [key]: _removed, ...rest } = object;
  return rest as Target;
}

/** Maps `items`, and returns the same array when `update` changes no item. */
export function mapItems<Item>(
  items: readonly Item[],
  update: (item: Item, index: number) => Item,
): readonly Item[] {
  let result: Item[] | undefined;
  for (let index = 0; index < items.length; index++) {
    const item = update(items[index], index);
    if (item === items[index]) continue;
    result ??= items.slice();
    result[index] = item;
  }
  return result ?? items;
}

/** Removes the items that match, and returns the same array when none does. */
export function removeItems<Item>(
  items: readonly Item[] | undefined,
  isRemoved: (item: Item) => boolean,
): readonly Item[] | undefined {
  return items?.some(isRemoved) ? items.filter((item) => !isRemoved(item)) : items;
}

/** Returns the items of both lists by ascending offset. At equal offsets `items` come first. */
export function mergeByOffset<Item extends { readonly offset: Fraction }>(
  items: readonly Item[] | undefined,
  addedItems: readonly Item[],
): readonly Item[] {
  if (!items) return addedItems;
  if (addedItems.length === 0) return items;
  const merged: Item[] = [];
  let index = 0;
  for (const added of addedItems) {
    while (index < items.length && compareFractions(items[index].offset, added.offset) <= 0) {
      merged.push(items[index++]);
    }
    merged.push(added);
  }
  return merged.concat(items.slice(index));
}

/** Returns `items` with or without `item`, in the order of `allItems`. */
export function setMember<Item>(
  items: readonly Item[] | undefined,
  item: Item,
  isMember: boolean,
  allItems: readonly Item[],
): readonly Item[] | undefined {
  if (isMember === (items?.includes(item) ?? false)) return items;
  return allItems.filter((other) => (other === item ? isMember : items?.includes(other)));
}
