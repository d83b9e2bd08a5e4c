const VIDEO_ID = /^[\w-]{11}$/;
const YOUTUBE_HOST = /^(?:(?:www|m|music)\.)?youtube(?:-nocookie)?\.com$/;
const ID_IN_PATH = /^\/(?:shorts|live|embed|v)\/([^/]+)/;
/** Share sheets put a title before the link, and embed code puts it in quotes. */
const LINK_IN_TEXT = /[\w.-]*youtu[\w.-]*\/[^\s"'<>]*/i;
/** The embed path of a playlist, which happens to have an id's length. */
const PLAYLIST_PATH = 'videoseries';

function findIdInLink({ hostname, pathname, searchParams }: URL): string | null | undefined {
  if (hostname === 'youtu.be') return pathname.split('/')[1];
  if (!YOUTUBE_HOST.test(hostname)) return undefined;
  return ID_IN_PATH.exec(pathname)?.[1] ?? searchParams.get('v');
}

/** Reads YouTube's video id from a pasted link in any usual form, or from the id alone. */
export function parseVideoId(text: string): string | undefined {
  const link = LINK_IN_TEXT.exec(text)?.[0];
  const url = link && URL.parse(`https://${link}`);
  // A link may run into a full stop, or into a parameter that lacks its `?`.
  const id = url ? findIdInLink(url)?.split(/[^\w-]/)[0] : text;
  return id && VIDEO_ID.test(id) && id !== PLAYLIST_PATH ? id : undefined;
}
