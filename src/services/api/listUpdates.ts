import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Shows the result of a write in a cached list at once, and then fetches the list again. */
export function updateCachedList<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[]) => Item[],
): void {
  queryClient.setQueryData<{ items: Item[] }>(queryKey, (list) => ({
    items: updateItems(list?.items ?? []),
  }));
  void queryClient.invalidateQueries({ queryKey });
}

export function replaceItem<Item extends { id: string }>(items: Item[], newItem: Item): Item[] {
  return items.map((item) => (item.id === newItem.id ? newItem : item));
}
