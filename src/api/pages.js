/**
 * Returns the cached data of a paginated query with `mapItems` applied to each page.
 * @template Item
 * @param {{ pages: { items: Item[] }[] } | undefined} data
 * @param {(items: Item[], pageIndex: number) => Item[]} mapItems
 */
export function mapPageItems(data, mapItems) {
  return (
    data && {
      ...data,
      pages: data.pages.map((page, index) => ({ ...page, items: mapItems(page.items, index) })),
    }
  );
}
