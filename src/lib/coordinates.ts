export interface Position {
  lat: number;
  lng: number;
}

const DECIMAL = String.raw`(-?\d{1,3}\.\d+)`;
const DEGREES_MINUTES_SECONDS = String.raw`(\d{1,3})°\s*(\d{1,2})['′’]\s*([\d.]+)(?:["”]|′′|'')\s*`;
const SEXAGESIMAL_PAIR = new RegExp(
  `${DEGREES_MINUTES_SECONDS}N[\\s,+]*${DEGREES_MINUTES_SECONDS}E`,
);

/** In order of preference: a Google Maps link has both its pin (`!3d`) and its viewport (`@`). */
const DECIMAL_PAIRS = [
  `.*!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${DECIMAL},[ +]*${DECIMAL}`,
  `[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `(?:geo:|[?&]ll=|/(?:search|place)/)${DECIMAL},[ +]*${DECIMAL}`,
  `(?:@|#map=\\d+/)${DECIMAL}[,/]${DECIMAL}`,
  String.raw`^\(?(-?\d{1,2}(?:\.\d+)?)°?\s*N?\s*[,;、\s]\s*(-?\d{1,3}\.\d+)°?\s*E?\)?$`,
  String.raw`^\(?(-?\d{1,2}[.,]\d+)°?\s*N?\s*[,;、\s]\s*(-?\d{1,3}(?:[.,]\d+)?)°?\s*E?\)?$`,
].map((pattern) => new RegExp(pattern));

function findPair(text: string): number[] {
  for (const pattern of DECIMAL_PAIRS) {
    const match = pattern.exec(text);
    if (match) return match.slice(1).map((degrees) => Number(degrees.replace(',', '.')));
  }
  const parts = SEXAGESIMAL_PAIR.exec(text)?.slice(1).map(Number);
  if (!parts) return [];
  return [parts.slice(0, 3), parts.slice(3)].map((angle) =>
    angle.reduce((degrees, part, index) => degrees + part / 60 ** index, 0),
  );
}

/** Reads a latitude and longitude from a pasted pair or map link. Returns null without one. */
export function parseCoordinates(text: string): Position | null {
  const [lat, lng] = findPair(
    text.normalize('NFKC').replace(/%2C/gi, ',').replace(/%20/g, ' ').trim(),
  );
  if (lat === undefined || lng === undefined) return null;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export function formatCoordinates({ lat, lng }: Position): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}

/** A link that opens the platform's map app with a labelled pin. */
export function buildMapUrl({ lat, lng, name }: Position & { name: string }, platform: string) {
  // A parenthesis in the name would end a geo: URI's label.
  const label = encodeURIComponent(name).replace(/\(/g, '%28').replace(/\)/g, '%29');
  return platform === 'android'
    ? `geo:0,0?q=${lat},${lng}(${label})`
    : `https://maps.apple.com/?ll=${lat},${lng}&q=${label}`;
}
