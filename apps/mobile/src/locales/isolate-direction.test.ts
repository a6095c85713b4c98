import { expect, test } from 'vitest';
import { formatDetails, formatList } from './format-list';
import { i18n } from './i18n';

const { t } = i18n;
const marked = (text) =>
  text.replace(/(\u200e\u2068)+/g, '<').replace(/\u2069+/g, '>');

test('right-to-left names keep their places in a sentence, a list and a row', () => {
  expect(marked(t('editor.removal.title', { name: 'שרה' }))).toBe(
    'Remove <שרה>?',
  );
  expect(marked(formatList(t, ['مريم', 'Sam']))).toBe('<مريم> and Sam');
  expect(marked(formatDetails(['שדות', null, 'Yesterday']))).toBe(
    '<שדות> · Yesterday',
  );
});

test.each(['欧阳', 'Zoë & <b>', '{{name}} $t(common.back) $&'])(
  '%s is left as it is',
  (name) => {
    expect(t('editor.removal.title', { name })).toBe(`Remove ${name}?`);
  },
);
