import { parseBillFile } from '@watthall/server/features/bills/parseFile';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const LOCATIONS = [
  { id: 'south', name: 'Büro Süd' },
  { id: 'depot', name: 'Depot, North' },
  { id: 'shop-1', name: 'Shop' },
  { id: 'shop-2', name: 'Shop' },
];

const HEADER = 'location;from;to;kwh;reference\n';
const FILE = `${HEADER}Büro Süd;2024-01-01;2024-01-31;1234,5;März – 12 €\nDepot, North;2024-02-01;2024-03-01;2000;\n`;
const EXPECTED_BILLS = [
  {
    locationId: 'south',
    from: '2024-01-01',
    to: '2024-01-31',
    kwh: 1234.5,
    reference: 'März – 12 €',
  },
  { locationId: 'depot', from: '2024-02-01', to: '2024-03-01', kwh: 2000, reference: null },
];

function parseFile(content, format = {}) {
  return parseBillFile(Buffer.from(content), LOCATIONS, format);
}

describe('a file gives the same bills with', () => {
  test.each([
    [
      'the header that the German instructions name',
      FILE.replace(HEADER, 'Standort;Von;Bis;Verbrauch (kWh);Referenz\n'),
    ],
    [
      'the labels of the English bill form',
      FILE.replace(HEADER, 'Location;First day;Last day;kWh;Reference\n'),
    ],
    [
      'other German labels',
      FILE.replace(HEADER, 'Standort;Erster Tag;Letzter Tag;Energie in kWh;Belegnummer\n'),
    ],
    ['semicolons and decimal commas', FILE],
    [
      'commas and quotes',
      'location,from,to,kwh,reference\nBüro Süd,1/1/2024,1/31/2024,"1,234.5",März – 12 €\n"Depot, North",2/1/2024,3/1/2024,"2,000",',
    ],
    ['tabs', FILE.replaceAll(';', '\t')],
    ['a byte order mark and CRLF', `\ufeff${FILE.replaceAll('\n', '\r\n')}`],
    ['CR line ends', FILE.replaceAll('\n', '\r')],
    ['UTF-16LE', Buffer.from(`\ufeff${FILE}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${FILE}`, 'utf16le').swap16()],
    ['Windows-1252', Buffer.from(FILE.replace('–', '\x96').replace('€', '\x80'), 'latin1')],
    ['decomposed umlauts', FILE.normalize('NFD')],
    ['a sep= line', `sep=;\n${FILE}`],
    ['a title', `Electricity in kWh, by location, from January to March\n\n${FILE}`],
    ['empty rows', FILE.replaceAll('\n', '\n\n;;;;\n')],
    ['a total row', `${FILE}Summe;;;3234,5;\n`],
    ['a repeated header', FILE.replace('Depot', `${HEADER}Depot`)],
    [
      'other letter case and padding',
      FILE.replace(HEADER, HEADER.toUpperCase()).replace('Büro Süd', ' BÜRO  SÜD '),
    ],
    ['German headers', FILE.replace(HEADER, 'Standort;Von;Bis;Verbrauch (kWh);Rechnungsnr.\n')],
    [
      'German dates and thousands',
      `${HEADER}Büro Süd;01.01.24;31.01.24;1.234,5;März – 12 €\nDepot, North;01.02.24;1. März 2024;2.000\n`,
    ],
    [
      'reordered and extra columns',
      'kwh;cost;reference;to;from;location\n1234,5;9;März – 12 €;2024-01-31;2024-01-01;Büro Süd\n2000;9;;2024-03-01;2024-02-01;depot',
    ],
  ])('%s', async (_description, content) => {
    expect(await parseFile(content)).toMatchObject({ bills: EXPECTED_BILLS, problems: [] });
  });
});

describe('ambiguous values', () => {
  test('a date that the file does not settle is a problem that lists the choices', async () => {
    const { problems } = await parseFile(`${HEADER}Büro Süd;2024-01-01;01/02/2024;5;`);
    expect(problems).toMatchObject([
      {
        row: 2,
        column: 'to',
        code: 'ambiguousDate',
        details: { value: '01/02/2024', dmy: '2024-02-01', mdy: '2024-01-02' },
      },
    ]);
  });

  test('semicolons alone do not settle the decimal mark', async () => {
    const { problems } = await parseFile(`${HEADER}Büro Süd;2024-01-01;2024-01-31;1.234;`);
    expect(problems).toMatchObject([
      {
        code: 'ambiguousNumber',
        message:
          '"1.234" is ambiguous; set decimalMark=point for 1.234 or decimalMark=comma for 1234',
      },
    ]);
  });

  test('a file that mixes decimal marks settles nothing', async () => {
    const rows = ['1,5', '2.5', '1.234'].map((kwh) => `Büro Süd;2024-01-01;2024-01-31;${kwh};\n`);
    const { problems } = await parseFile(HEADER + rows.join(''));
    expect(problems).toMatchObject([{ row: 4, code: 'ambiguousNumber' }]);
  });

  test('an option that contradicts a cell is a problem', async () => {
    const { problems } = await parseFile(`${HEADER}Büro Süd;01/01/2024;31/01/2024;5;`, {
      dateOrder: 'mdy',
    });
    expect(problems).toMatchObject([{ column: 'to', code: 'formatMismatch' }]);
  });
});

describe('problems', () => {
  test.each([
    ['unknownLocation', 'location', 'Nowhere;2024-01-01;2024-01-31;5;'],
    ['ambiguousLocation', 'location', 'Shop;2024-01-01;2024-01-31;5;'],
    ['emptyCell', 'kwh', 'Büro Süd;2024-01-01;2024-01-31;;'],
    ['invalidNumber', 'kwh', 'Büro Süd;2024-01-01;2024-01-31;#DIV/0!;'],
    ['kwhOutOfRange', 'kwh', 'Büro Süd;2024-01-01;2024-01-31;-5;'],
    ['endBeforeStart', 'to', 'Büro Süd;2024-02-01;2024-01-31;5;'],
    ['dateOutOfRange', 'from', 'Büro Süd;1924-01-01;2024-01-31;5;'],
    ['referenceTooLong', 'reference', `Büro Süd;2024-01-01;2024-01-31;5;${'x'.repeat(101)}`],
    ['controlCharacter', 'reference', 'depot;2024-01-01;2024-01-31;5;a\0b'],
  ])('%s names its row and column', async (code, column, row) => {
    expect(await parseFile(HEADER + row)).toMatchObject({
      bills: [],
      problems: [{ row: 2, column, code }],
    });
  });

  test.each([
    ['missingHeader', 1, ''],
    ['workbookFile', 1, 'PK\x03\x04[Content_Types].xml'],
    ['missingColumn', 1, 'location;from;to;MWh\nBüro Süd;2024-01-01;2024-01-31;5'],
    ['repeatedColumn', 1, 'location;from;to;kwh;kWh\nBüro Süd;2024-01-01;2024-01-31;5;6'],
    ['tooManyColumns', 1, `location;from;to;kwh${';x'.repeat(200)}`],
    ['noBills', 1, HEADER],
    ['brokenQuotes', 2, FILE.replace('März', '"März')],
    ['extraCells', 2, 'location,from,to,kwh,reference\nBüro Süd,2024-01-01,2024-01-31,1234,5,'],
  ])('%s names row %i', async (code, row, content) => {
    expect(await parseFile(content)).toMatchObject({ bills: [], problems: [{ row, code }] });
  });

  test('rows are numbered as in a spreadsheet', async () => {
    const content = `Title\n\n${HEADER}\nBüro Süd;2024-01-01;2024-01-31;5;"two\nlines"\n;;;;\nNowhere;2024-01-01;2024-01-31;5;`;
    expect(await parseFile(content)).toMatchObject({ bills: [{ row: 5 }], problems: [{ row: 7 }] });
  });

  test('a file that is not text is a problem, not an exception', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 200, size: 'max' }), async (bytes) => {
        expect((await parseFile(bytes)).problems).toMatchObject([{ code: 'missingHeader' }]);
      }),
    );
  });
});
