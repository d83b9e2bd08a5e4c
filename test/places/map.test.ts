import { decodeCoastlines, layOutCityLabels } from '../../src/screens/places/map/mapGeometry';

const VIEWPORT = { centre: { lat: 35, lng: 139 }, width: 300, height: 200, kmPerPoint: 0.5 };

it('draws a city 25 km to the north 50 points above the centre', () => {
  const [label] = layOutCityLabels([{ name: 'A', lat: 35.2248, lng: 139 }], VIEWPORT, []);
  expect(label).toMatchObject({ x: 150, y: expect.closeTo(50, 1) });
});

it('omits a city that is out of view or on top of a larger one', () => {
  const cities = [
    { name: 'Large', lat: 35.1, lng: 139 },
    { name: 'Small', lat: 35.1, lng: 139.01 },
    { name: 'Distant', lat: 37, lng: 139 },
  ];
  expect(layOutCityLabels(cities, VIEWPORT, []).map(({ name }) => name)).toEqual(['Large']);
});

it('decodes a coastline that passes Cape Inubō', () => {
  const distances = decodeCoastlines('JP')
    .flat()
    .map(({ lat, lng }) => Math.hypot(lat - 35.708, lng - 140.869));
  expect(Math.min(...distances)).toBeLessThan(0.03);
});
