/** Today's forecast for the Home city. */
export function WeatherCard() {
  return null;
}
