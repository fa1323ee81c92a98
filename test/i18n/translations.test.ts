import {readdirSync, readFileSync} from 'node:fs';
import {LANGUAGES, resolveLanguage} from '../../src/i18n/languages';

const LOCALES_DIRECTORY = 'src/i18n/locales';

/** Maps each key to the names of its placeholders. */
function listPlaceholders(texts, keyPrefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [
          [
            keyPrefix + key,
            [...new Set(value.match(/{{\w+/g))]
              .filter(name => name !== '{{count')
              .sort(),
          ],
        ]
      : listPlaceholders(value, `${keyPrefix}${key}.`),
  );
}

function readPlaceholders(language, fileName) {
  const texts = JSON.parse(
    readFileSync(`${LOCALES_DIRECTORY}/${language}/${fileName}`, 'utf8'),
  );
  return Object.fromEntries(listPlaceholders(texts));
}

describe.each(LANGUAGES.filter(language => language !== 'en'))(
  '%s',
  language => {
    test.each(readdirSync(`${LOCALES_DIRECTORY}/en`))(
      'has the keys and placeholders of the English %s',
      fileName => {
        expect(readPlaceholders(language, fileName)).toEqual(
          readPlaceholders('en', fileName),
        );
      },
    );
  },
);

test.each([
  ['de-AT', 'de'],
  ['fr', 'fr'],
  ['pt-BR', 'en'],
])('resolves the locale %s to %s', (locale, expected) => {
  expect(resolveLanguage(locale)).toBe(expected);
});
