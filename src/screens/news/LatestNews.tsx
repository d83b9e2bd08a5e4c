/** Home's newest articles. */
export function LatestNews() {
  return null;
}
