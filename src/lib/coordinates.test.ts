import { buildMapUrl, formatCoordinates, parseCoordinates } from './coordinates';

it.each([
  '21.0285, 105.8542',
  '(21.0285,105.8542)',
  '21,0285, 105,8542',
  '21.0285° N 105.8542° E',
  '２１．０２８５，１０５．８５４２',
  `21°01'42.6"N 105°51'15.1"E`,
  'https://www.google.com/maps/place/Ho+Guom/@21.1,105.1,17z/data=!3m1!8m2!3d21.0285!4d105.8542',
  'https://www.google.com/maps/@21.0285,105.8542,15z',
  'https://www.google.com/maps/search/?api=1&query=21.0285%2C105.8542',
  'https://maps.apple.com/?ll=21.0285,105.8542&q=Ho%20Guom',
  'https://www.openstreetmap.org/#map=17/21.0285/105.8542',
  'geo:0,0?q=21.0285,105.8542(Ho%20Guom)',
  formatCoordinates({ lat: 21.0285, lng: 105.8542 }),
])('reads the position in %s', (text) => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(21.0285, 4),
    lng: expect.closeTo(105.8542, 4),
  });
});

it.each(['', '21,028', '120 Lê Duẩn', '105.8542, 21.0285', 'https://maps.app.goo.gl/abc123'])(
  'finds no position in "%s"',
  (text) => expect(parseCoordinates(text)).toBeNull(),
);

it('escapes the label of an Android map link', () => {
  expect(buildMapUrl({ lat: 21, lng: 105.5, name: 'A & B (2)' }, 'android')).toBe(
    'geo:0,0?q=21,105.5(A%20%26%20B%20%282%29)',
  );
});
