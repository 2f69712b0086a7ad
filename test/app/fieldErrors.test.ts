import { z } from 'zod';

import { createFormatters } from '@/lib/format/useFormatters';
import { translateIssues } from '@/lib/forms/fieldErrors';
import { i18n } from '@/lib/i18n/i18n';
import { emailSchema } from '@watthall/core/accounts/schemas';

beforeAll(() => i18n.changeLanguage('de'));

function getErrorMessage(schema, value) {
  const { error } = schema.safeParse(value, { reportInput: true });
  return translateIssues(error.issues, createFormatters('de-DE', 'de'))[''];
}

test('names umlauts as the cause of an invalid e-mail address', () => {
  expect(getErrorMessage(emailSchema, 'büro@example.com')).toContain('ohne Umlaute');
});

test('asks for one entry in the singular', () => {
  expect(getErrorMessage(z.array(z.string()).min(1), [])).toBe(
    'Wählen Sie mindestens einen Eintrag aus.',
  );
});
