const PLAYER_ORIGIN = 'https://www.youtube-nocookie.com';

export const buildWatchUrl = (videoId: string) => `https://www.youtube.com/watch?v=${videoId}`;

export const buildEmbedUrl = (videoId: string) =>
  `${PLAYER_ORIGIN}/embed/${videoId}?playsinline=1&rel=0`;

/** False for the links that lead out of the player, such as its logo and suggested videos. */
export function isPlayerUrl(url: string, videoId: string): boolean {
  return url === 'about:blank' || url.split('?')[0] === `${PLAYER_ORIGIN}/embed/${videoId}`;
}
