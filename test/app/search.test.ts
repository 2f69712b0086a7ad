import { matchesSearch } from '@/lib/search';

test.each(['lüftung', 'luftung', 'LUEFTUNG', 'grossraum lüft'])(
  '"%s" finds a German name',
  (searchText) => {
    expect(matchesSearch('Lüftung Großraumbüro', searchText)).toBe(true);
  },
);

test('an umlaut finds a name that spells it out', () => {
  expect(matchesSearch('kueche_decke', 'Küche')).toBe(true);
});

test('every word must match', () => {
  expect(matchesSearch('Lüftung Großraumbüro', 'Lüftung Küche')).toBe(false);
});
