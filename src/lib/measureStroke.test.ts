import { measureStroke } from './measureStroke';

it.each([
  ['relative', 'M10,10c10,0,20,0,30,0', 30],
  ['absolute', 'M10,10C10,20,10,30,10,50', 40],
  ['smooth', 'M0,0c10,0,20,0,30,0s20,0,30,0', 60],
  ['repeated, with signs as separators', 'M50,0c-1.5-0-3-0-4.5-0-1,0-2,0-3,0', 7.5],
])('measures a straight stroke of %s curves', (_kind, path, length) => {
  expect(measureStroke(path)).toBeCloseTo(length);
});
