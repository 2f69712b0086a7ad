import { parseCoordinate, parseCoordinatePair } from '@/features/locations/services/coordinates';

test.each([
  ['48,137', 'lat', 48.137],
  ['48.137° N', 'lat', 48.137],
  ['s 33.9', 'lat', -33.9],
  ['11,575° O', 'lng', 11.575],
  ['11° 34′ 30″ O', 'lng', 11.575],
  ['74°00\'21.6"W', 'lng', -74.006],
  ['48°8’6”', 'lat', 48.135],
  ['48° 7,5', 'lat', 48.125],
  ['-0° 7′ 30″', 'lng', -0.125],
  [' ', 'lat', null],
])('reads "%s" as %s %s', (text, axis, expected) => {
  expect(parseCoordinate(text, axis, 'de')).toBe(expected);
});

test.each(['11.575° E', '-33.9 S', '48° 60′', '48° 8′ 60″', '48° 1.2.3′', 'N', 'Hamburg'])(
  'rejects "%s" as a latitude',
  (text) => {
    expect(parseCoordinate(text, 'lat', 'de')).toBeNaN();
  },
);

test('rejects the ambiguous hemisphere "O" outside German', () => {
  expect(parseCoordinate('3.7° O', 'lng', 'en')).toBeNaN();
});

test.each([
  '48.135, 11.575',
  '48.135,11.575',
  '48,135, 11,575',
  '48,135;11,575',
  '48,135° N 11,575° O',
  '48° 8′ 6″ N, 11° 34′ 30″ O',
])('reads the pair "%s"', (text) => {
  expect(parseCoordinatePair(text, 'de')).toEqual({ lat: 48.135, lng: 11.575 });
});

test.each(['48,137', '48, 137', '48° 8,5', '48° 8′ 14,7″ N'])('does not split "%s"', (text) => {
  expect(parseCoordinatePair(text, 'de')).toBeNull();
});
