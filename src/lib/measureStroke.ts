interface Point {
  x: number;
  y: number;
}

const ORIGIN: Point = { x: 0, y: 0 };

const getDistance = (from: Point, to: Point) => Math.hypot(to.x - from.x, to.y - from.y);

function parsePoints(text: string): Point[] {
  const numbers = (text.match(/-?(?:\d*\.\d+|\d+)/g) ?? []).map(Number);
  return numbers.flatMap((x, index) => (index % 2 === 0 ? { x, y: numbers[index + 1] ?? 0 } : []));
}

/**
 * Returns the length of a KanjiVG path: a move, then cubic curves (C, c, S, s).
 * The length is that of the control polygon, which is never shorter than the curve.
 */
export function measureStroke(path: string): number {
  const [move = '', ...curves] = path.match(/[MCS][^MCS]*/gi) ?? [];
  const [start = ORIGIN] = parsePoints(move);
  let position = start;
  let lastControl = start;
  let length = 0;

  for (const curve of curves) {
    const isSmooth = /^s/i.test(curve);
    const isRelative = /^[cs]/.test(curve);
    const remainingPoints = parsePoints(curve);
    while (remainingPoints.length > 0) {
      const offset = isRelative ? position : ORIGIN;
      const points = remainingPoints
        .splice(0, isSmooth ? 2 : 3)
        .map(({ x, y }) => ({ x: x + offset.x, y: y + offset.y }));
      if (isSmooth) {
        points.unshift({ x: 2 * position.x - lastControl.x, y: 2 * position.y - lastControl.y });
      }
      for (const point of points) {
        length += getDistance(position, point);
        lastControl = position;
        position = point;
      }
    }
  }
  return length;
}
