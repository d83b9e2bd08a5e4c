export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type Cursor = string | null;

/** The `infiniteQueryOptions` of every list endpoint. */
export const cursorPagination = {
  initialPageParam: null as Cursor,
  getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor,
};
