import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { namespaces } from '@/lib/i18n/resources';

const CODE_PATTERN =
  /(?:ApiError\(\s*\d+,|(?:describe|create)Problem\(|rejectFile\([^,]+,|(?:invalidC|\bc)ode:)\s*'([a-z]\w+)',/g;

/** The app translates these by their HTTP status, or the server's sign-in page shows them. */
const GENERIC_CODES = [
  'forbidden',
  'internal',
  'invalid',
  'malformed',
  'notFound',
  'rateLimited',
  'tooLarge',
  'tooManyCodes',
  'unauthenticated',
  'wrongCode',
];
const ZOD_ISSUE_CODE = 'custom';

function listProblemCodes(directory: string): string[] {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(CODE_PATTERN)].map(([, code]) => code))
    .filter((code) => code !== ZOD_ISSUE_CODE && !GENERIC_CODES.includes(code));
}

test.each(['en', 'de'])('every problem code has a translation in %s', (language) => {
  const codes = ['core/src', 'server/src', 'src'].flatMap(listProblemCodes);
  const translatedCodes = Object.values(namespaces).flatMap((translations) =>
    Object.keys(translations[language].problems ?? {}),
  );
  expect(codes).toContain('staleVersion');
  expect(codes.filter((code) => !translatedCodes.includes(code))).toEqual([]);
});
