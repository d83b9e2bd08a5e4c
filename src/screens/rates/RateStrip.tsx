/** Home's yen, dollar and gold quotes. */
export function RateStrip() {
  return null;
}
