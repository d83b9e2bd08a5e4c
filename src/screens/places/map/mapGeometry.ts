import type { Position } from '../../../lib/coordinates';
import coastlines from './coastlines.json';

const UNITS_PER_DEGREE = 500;
const KM_PER_DEGREE = 111.2;
/** Coastline points beyond this margin collapse onto it, which keeps the path short. */
const PATH_MARGIN = 100;
const LABEL_HEIGHT = 16;
const LABEL_GAP = 6;

export interface Viewport {
  centre: Position;
  width: number;
  height: number;
  kmPerPoint: number;
}

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

interface NamedPosition extends Position {
  name: string;
}

/** An equirectangular projection that is true to scale at the viewport's centre. */
function projectPosition({ lat, lng }: Position, { centre, width, height, kmPerPoint }: Viewport) {
  const pointsPerDegree = KM_PER_DEGREE / kmPerPoint;
  return {
    x: width / 2 + (lng - centre.lng) * pointsPerDegree * Math.cos((centre.lat * Math.PI) / 180),
    y: height / 2 - (lat - centre.lat) * pointsPerDegree,
  };
}

function decodeRing(ring: string): Position[] {
  let lng = 0;
  let lat = 0;
  return ring.split(' ').map((pair) => {
    const [lngDelta = 0, latDelta = 0] = pair.split(',').map(Number);
    lng += lngDelta;
    lat += latDelta;
    return { lat: lat / UNITS_PER_DEGREE, lng: lng / UNITS_PER_DEGREE };
  });
}

export function decodeCoastlines(area: keyof typeof coastlines): Position[][] {
  return coastlines[area].map(decodeRing);
}

function clampToMargin(value: number, size: number): number {
  return Math.round(Math.min(Math.max(value, -PATH_MARGIN), size + PATH_MARGIN) * 2) / 2;
}

/** SVG path data for the land in `viewport`. */
export function buildLandPath(rings: Position[][], viewport: Viewport): string {
  return rings
    .map((ring) =>
      ring
        .map((position) => projectPosition(position, viewport))
        .map(
          ({ x, y }) => `${clampToMargin(x, viewport.width)},${clampToMargin(y, viewport.height)}`,
        )
        .filter((point, index, points) => point !== points[index - 1]),
    )
    .filter((points) => points.length > 2)
    .map((points) => `M${points.join('L')}Z`)
    .join('');
}

function areBoxesOverlapping(first: Box, second: Box): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

/** An upper bound at the `tab` type size, where Japanese characters are full width. */
function estimateLabelWidth(name: string): number {
  return Array.from(name).reduce(
    (width, character) => width + (character >= '\u3000' ? 12 : 7.5),
    4,
  );
}

/** Labels `cities` in order, beside or below their dots, and omits those that do not fit. */
export function layOutCityLabels(
  cities: NamedPosition[],
  viewport: Viewport,
  reservedBoxes: Box[],
) {
  const occupiedBoxes = [...reservedBoxes];
  const isFree = (box: Box, obstacles: Box[]) =>
    box.left >= 0 &&
    box.top >= 0 &&
    box.left + box.width <= viewport.width &&
    box.top + box.height <= viewport.height &&
    !obstacles.some((other) => areBoxesOverlapping(box, other));

  return cities.flatMap(({ name, ...position }) => {
    const { x, y } = projectPosition(position, viewport);
    const size = { width: estimateLabelWidth(name), height: LABEL_HEIGHT };
    const top = y - LABEL_HEIGHT / 2;
    const box = [
      { ...size, top, left: x + LABEL_GAP, textAlign: 'left' as const },
      { ...size, top, left: x - LABEL_GAP - size.width, textAlign: 'right' as const },
      { ...size, top: y + LABEL_GAP, left: x - size.width / 2, textAlign: 'center' as const },
    ].find((candidate) => isFree(candidate, occupiedBoxes));
    const dotBox = { left: x - LABEL_GAP, top, width: 2 * LABEL_GAP, height: LABEL_HEIGHT };
    // A dot may lie under the pin, since a place is often in the centre of its city.
    const labelBoxes = occupiedBoxes.slice(reservedBoxes.length);
    if (!box || !isFree(dotBox, labelBoxes)) return [];
    occupiedBoxes.push(box, dotBox);
    return [{ name, x, y, box }];
  });
}
