import { de } from './de';
import { en } from './en';
import { hr } from './hr';
import { LANGUAGES, type Language } from './languages';

const CATALOGS = { en, hr, de };
const PLURAL_SUFFIX = /_(one|few|other)$/;

function listEntries(
  catalog: object,
  prefix = '',
): [key: string, text: string][] {
  return Object.entries(catalog).flatMap(
    ([key, value]: [string, string | object]) =>
      typeof value === 'string'
        ? [[prefix + key, value] as [string, string]]
        : listEntries(value, `${prefix}${key}.`),
  );
}

/** Maps each key, without its plural suffix, to the placeholders of its last form. */
function getPlaceholdersByKey(language: Language) {
  return Object.fromEntries(
    listEntries(CATALOGS[language]).map(([key, text]) => [
      key.replace(PLURAL_SUFFIX, ''),
      new Set(text.match(/\{\{\w+/g)),
    ]),
  );
}

test.each(['hr', 'de'] as const)(
  'the %s catalog has the keys and placeholders of the English one',
  language => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  },
);

test.each(LANGUAGES)(
  'the %s catalog has every plural form of its language',
  language => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedKeys = listEntries(en)
      .filter(([key]) => key.endsWith('_other'))
      .flatMap(([key]) =>
        pluralCategories.map(category =>
          key.replace(PLURAL_SUFFIX, `_${category}`),
        ),
      );

    const pluralKeys = listEntries(CATALOGS[language])
      .map(([key]) => key)
      .filter(key => PLURAL_SUFFIX.test(key));

    expect(pluralKeys.sort()).toEqual(expectedKeys.sort());
  },
);
