import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { groupRowsByMaterial } from '@/lib/cut-list/group-rows';
import { decodeListBytes, type ListOptions, parseList } from '@/lib/cut-list/parse-list';
import { readRow, type RowOptions, type RowReading } from '@/lib/cut-list/read-row';
import { UserFacingError } from '@/model/errors';

type Options = Partial<RowOptions & ListOptions>;

const FIXTURES = 'test/fixtures/cut-lists';

function readList(text: string, overrides: Options = {}): RowReading[] {
  const options = { kind: 'sheet', unit: 'mm', hasGrain: false, rounding: null, ...overrides } as const;
  const { rows, decimalMark } = parseList(text, options);
  return rows.map((row) => readRow(row, { ...options, decimalMark }));
}

function summarizeList(text: string, options?: Options): { parts: (number | null)[][]; problems: number } {
  const readings = readList(text, options);
  return {
    parts: readings
      .filter((reading) => reading.status === 'part')
      .map(({ part }) => [part.length, part.width, part.quantity]),
    problems: readings.filter(({ status }) => status === 'problem').length,
  };
}

const fixtureCases = readFileSync(`${FIXTURES}/expected.jsonl`, 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

const VARIANTS: Record<string, (text: string) => string> = {
  'as saved': (text) => text,
  'in upper case': (text) => text.toUpperCase(),
  'with CRLF line ends': (text) => text.replace(/\r?\n/g, '\r\n'),
  'with CR line ends': (text) => text.replace(/\r?\n/g, '\r'),
  'with empty rows': (text) => text.replace(/\n/g, '\n\n'),
  'with decomposed accents': (text) => text.normalize('NFD'),
  'under a title': (text) => `Kitchen, final; for review\n\n${text}`,
};

describe.each(fixtureCases)('$file', ({ file, unit, kind, ...expected }) => {
  test.each(Object.keys(VARIANTS))('reads %s', (variant) => {
    const text = VARIANTS[variant](decodeListBytes(new Uint8Array(readFileSync(`${FIXTURES}/${file}`))));
    expect(summarizeList(text, { unit, kind })).toEqual(expected);
  });
});

test.each([
  ['semicolons with spaces', 'Name ; Length ; Width ; Qty\nSide ; 720 ; 560 ; 2'],
  ['a quoted cell after a space', 'Qty, Name, Length, Width\n2, "Side, left", 720, 560'],
  ['a Markdown table', '| Part | L | W | Qty |\n|---|---|---|---|\n| Side | 720 | 560 | 2 |'],
  ['aligned columns', 'Part name   Length   Width   Qty\nLeft side   720      560     2'],
  ['German headers', 'Bezeichnung;Anzahl;Länge;Breite;Stärke\nSeite;2;720;560;19'],
  [
    'cutting sizes beside finished ones',
    'Teil;Stück;Fertiglänge;Fertigbreite;Zuschnittlänge;Zuschnittbreite\nSeite;2;716;556;720;560',
  ],
  ['a unit in the header', 'Nom;Longueur [cm];Largeur (cm);Qté\nCôté;72;56,0;2'],
  ['a unit column', 'Name,Length,Width,Qty,Unit\nSide,0.72,0.56,2,m'],
  ['one size column', 'Part,Size,Qty\nSide,720 x 560,2'],
  ['no header', 'Side\t720\t560\t2'],
  ['no header and the quantity first', '2,720,560,Side'],
  ['a total row', 'Name,Length,Width,Qty\nSide,720,560,2\nTotal,720,560,2'],
  ['a row of units', 'Name,Length,Width,Qty\n-,(cm),(cm),pcs\nSide,72,56,2'],
  ['the unit in its title', 'All sizes in cm\nName,Length,Width,Qty\nSide,72,56,2'],
  ['a typed quantity first', '2 x 720 x 560'],
  ['a typed quantity in words', '2 sides 720mm x 560mm'],
  ['a typed quantity in brackets', '- Side: 720 × 560 (2)'],
  ['a typed quantity last', 'Side 720x560 x2'],
  ['a typed unit after the second side', 'Side 72 x 56 cm qty 2'],
])('reads a list with %s', (_, text) => {
  expect(summarizeList(text)).toEqual({ parts: [[720, 560, 2]], problems: 0 });
});

test.each(['4 @ 850 leg', 'leg 850 x 4', '4 x 850', 'Leg 850mm qty 4', 'Leg,850,4', '4 legs 850'])(
  'reads the linear line "%s"',
  (text) => {
    expect(summarizeList(text, { kind: 'linear' })).toEqual({ parts: [[850, null, 4]], problems: 0 });
  },
);

test('reads typed inches', () => {
  expect(summarizeList(`2 @ 34 1/2" x 23-1/4" side\nback 7' 10 x 30½ qty 1`, { unit: 'sixteenth_in' }).parts).toEqual([
    [552, 372, 2],
    [1504, 488, 1],
  ]);
});

test.each([
  ['a third number that may be a thickness', 'Side 720 x 560 x 18'],
  ['a number that touches the size', '2 720 x 560'],
  ['a separator that may mark thousands', 'Name;Length;Width;Qty\nSide;1.200;560;2'],
  ['more cells than the header', 'Name,Length,Width,Qty\nSide,720,5,560,2'],
  ['a fractional quantity', 'Name;Length;Width;Qty\nSide;720;560;2,5'],
  ['a missing width', 'Name;Length;Width;Qty\nSide;720;;2'],
  ['an approximate size', 'Name;Length;Width;Qty\nSide;~ 720 mm;560 mm;2'],
])('asks about %s', (_, text) => {
  expect(summarizeList(text)).toEqual({ parts: [], problems: 1 });
});

test('takes the decimal mark from the other rows', () => {
  expect(summarizeList('Length;Width;Qty\n1.200;560,0;1').parts).toEqual([[1200, 560, 1]]);
});

test.each([
  ['up', 397],
  ['down', 396],
] as const)('rounds %s only on request', (rounding, width) => {
  expect(summarizeList('Length;Width\n715;396,5', { rounding }).parts).toEqual([[715, width, 1]]);
});

test('snaps CAD noise with a note', () => {
  expect(readList('Length,Width\n599.9999,400')).toMatchObject([
    { part: { length: 600 }, notes: ['Length 599.9999 was read as 600 mm'] },
  ]);
});

test.each([
  ['Grain', 'yes', true],
  ['Grain', 'none', false],
  ['Can rotate', 'No', true],
  ['Can rotate', '1', false],
])('%s "%s" gives grainLocked %s', (header, cell, grainLocked) => {
  expect(readList(`Length,Width,${header}\n720,560,${cell}`)).toMatchObject([{ part: { grainLocked } }]);
});

test('swaps the sides of a part whose grain runs along its width', () => {
  expect(summarizeList('Length,Width,Grain\n720,560,width').parts).toEqual([[560, 720, 1]]);
});

test('says why a row was skipped', () => {
  expect(readList('Length,Width,Enabled,Material type\n1,1,false,\n1,1,true,Edge Banding')).toMatchObject([
    { reason: 'Switched off in the list' },
    { reason: 'Edge banding or hardware' },
  ]);
});

test('reads a column as the maker says', () => {
  expect(summarizeList('Length,Width,How many\n720,560,2', { roleOverrides: { 2: 'quantity' } }).parts).toEqual([
    [720, 560, 2],
  ]);
});

test('separates rows by material and thickness', () => {
  const { rows } = parseList('L,W,Thickness,Material\n1,1,18,Ply\n1,1,18.0,PLY\n1,1,6,Ply\n1,1,18,Oak', {
    kind: 'sheet',
  });
  expect(groupRowsByMaterial(rows).map((group) => [group.name, group.rows.length])).toEqual([
    ['Ply · 18', 2],
    ['Ply · 6', 1],
    ['Oak', 1],
  ]);
});

test.each([
  ['an empty list', ' \n', 'empty'],
  ['a list with no sizes', 'Hello\nthere', 'No sizes'],
  ['an unclosed quotation mark', 'Name,Length,Width\n"Side,720,560\nTop,800,400', 'Line 2'],
  ['text in a legacy encoding', decodeListBytes(Uint8Array.from(Buffer.from('Länge;Breite\n1;1', 'latin1'))), 'UTF-8'],
  ['5,001 rows', `Length,Width\n${'1,1\n'.repeat(5001)}`, '5,000 rows'],
  ['more than 2 MB', 'x'.repeat(2 * 1024 * 1024 + 1), '2 MB'],
])('refuses %s, naming the cause', (_, text, expectedMessage) => {
  expect(() => readList(text)).toThrow(expectedMessage);
});

describe('fuzzing', () => {
  const cellText = fc.oneof(
    fc.integer({ min: -5, max: 3000 }).map(String),
    fc.string({ unit: fc.constantFrom(..."0123456789 .,/x@'½yzé=") }),
  );

  test('every row of a table is accounted for by its line', () => {
    fc.assert(
      fc.property(fc.array(fc.array(cellText, { maxLength: 5 }), { minLength: 1 }), (rows) => {
        const text = [
          'Name;Length;Width;Qty',
          ...rows.map((cells, index) => [`Row ${index}`, ...cells].join(';')),
        ].join('\n');
        expect(parseList(text, { kind: 'sheet' }).rows.map(({ line }) => line)).toEqual(
          rows.map((_, index) => index + 2),
        );
        expect(readList(text)).toHaveLength(rows.length);
      }),
      { seed: 2, numRuns: 500 },
    );
  });

  test('every line of headerless text is read, or the list is refused with a message', () => {
    fc.assert(
      fc.property(fc.array(cellText), fc.constantFrom('sheet', 'linear'), (lines, kind) => {
        try {
          return readList(lines.join('\n'), { kind }).length >= lines.filter((line) => /\d/.test(line)).length;
        } catch (error) {
          return error instanceof UserFacingError;
        }
      }),
      { seed: 3, numRuns: 2000 },
    );
  });
});
