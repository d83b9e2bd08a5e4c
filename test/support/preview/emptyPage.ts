/** The response of a paged list that has no items, for `network.stubResponse`. */
export const EMPTY_PAGE = { items: [], nextCursor: null };
