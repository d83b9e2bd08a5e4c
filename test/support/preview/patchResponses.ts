import type { Step } from './pageActions';

type Fields = Record<string, unknown>;
/** The fields to replace, or a function that derives them from the server's. */
export type Changes = Fields | ((original: Fields) => Fields);

function applyChanges(original: Fields, changes: Changes): Fields {
  return { ...original, ...(typeof changes === 'function' ? changes(original) : changes) };
}

/** Replaces fields in the server's responses to `GET path`. The stored samples stay unchanged. */
export function patchResponse(path: RegExp, changes: Changes): Step {
  return ({ page, server }) =>
    page.route(
      ({ origin, pathname }) => origin === server.serverUrl && path.test(pathname),
      async (route) => {
        const request = route.request();
        if (request.method() !== 'GET') return route.fallback();
        const response = await fetch(request.url(), { headers: request.headers() });
        const json = applyChanges((await response.json()) as Fields, changes);
        return route.fulfill({ status: response.status, json });
      },
    );
}

/** Applies each of `itemChanges` to the list's item at the same index. */
export function patchItems(path: RegExp, ...itemChanges: Changes[]): Step {
  return patchResponse(path, ({ items }) => ({
    items: (items as Fields[]).map((item, index) => applyChanges(item, itemChanges[index] ?? {})),
  }));
}

/** Repeats `text` up to a field's maximum length. */
export function repeatToLength(text: string, length: number): string {
  return ''.padEnd(length, text);
}

export const LONGEST_DISPLAY_NAME = repeatToLength('Nguyễn Thị Phương ', 40);

/** For `Changes` of a post: its author, with the longest display name. */
export function withLongestName(author: unknown): Fields {
  return { ...(author as Fields), displayName: LONGEST_DISPLAY_NAME };
}

/** For `Changes` of a post: its author, after the account was deleted. */
export function withDeletedAccount(author: unknown): Fields {
  return { ...(author as Fields), avatarUrl: null, isDeleted: true };
}
