// The order in which a reviewer moves through a queue.

/** Returns the ID of the item after `currentId`, wrapping to the oldest, or undefined if there is no other. */
export function findNextItemId(items: { id: string }[], currentId: string): string | undefined {
  const nextItem = items[items.findIndex((item) => item.id === currentId) + 1] ?? items[0];
  return nextItem?.id === currentId ? undefined : nextItem?.id;
}
