import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@/constants/languages';

import { openApi } from '../../dev/contract';
import { resources } from './resources';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
// These forms can name the number in words, as in "a link".
const COUNTLESS_FORM_PATTERN = /_(zero|one|two)$/;
const { ErrorCode, EventType, Locale } = openApi.components.schemas;

function flattenEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenEntries(value, `${prefix}${name}.`),
  );
}

function getTexts(language) {
  return new Map(flattenEntries(resources[language].translation));
}

function getBaseKey(key) {
  return key.replace(PLURAL_SUFFIX_PATTERN, '');
}

function listPlaceholders(key, text) {
  const placeholders = [...new Set(text.match(/\{\{.+?\}\}|<\/?\w+>/g))].sort();
  return COUNTLESS_FORM_PATTERN.test(key)
    ? placeholders.filter((placeholder) => placeholder !== '{{count, number}}')
    : placeholders;
}

/** Returns a pattern for each string literal in src that looks like a key; `${...}` is a wildcard. */
function findKeyPatterns() {
  const namespaces = Object.keys(resources.en.translation).join('|');
  const literalPattern = new RegExp(
    `['"\`]((?:${namespaces})\\.(?:[\\w.]|\\$\\{[^}]+\\})+)['"\`]`,
    'g',
  );
  const literals = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => /(?<!\.test)\.jsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(literalPattern)].map((match) => match[1]))
    .filter((literal) => !EventType.enum.includes(literal));

  return [...new Set(literals)].map(
    (literal) => new RegExp(`^${literal.replace(/\$\{[^}]+\}/g, '\\w+').replaceAll('.', '\\.')}$`),
  );
}

const englishTexts = getTexts('en');
const baseKeys = [...new Set([...englishTexts.keys()].map(getBaseKey))];
const keyPatterns = findKeyPatterns();

test("the languages are the API's locales", () => {
  expect(LANGUAGES.map(({ code }) => code)).toEqual(Locale.enum);
});

test('every key in the source has an English text', () => {
  expect(keyPatterns.filter((pattern) => !baseKeys.some((key) => pattern.test(key)))).toEqual([]);
});

test('every English text is used', () => {
  const unusedKeys = baseKeys
    .filter((key) => !keyPatterns.some((pattern) => pattern.test(key)))
    // app.config.js reads the permission prompts.
    .filter((key) => !key.startsWith('permissions.'));

  expect(unusedKeys).toEqual([]);
});

test('every error code of the API has a text', () => {
  expect(ErrorCode.enum.filter((code) => !englishTexts.has(`errors.${code}`))).toEqual([]);
});

test('every count is formatted for the locale', () => {
  expect([...englishTexts].filter(([, text]) => text.includes('{{count}}'))).toEqual([]);
});

describe.each(Locale.enum)('%s', (language) => {
  const texts = getTexts(language);
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const expectedKeys = baseKeys.flatMap((key) => {
    if (englishTexts.has(key)) return [key];
    // i18next uses a zero form in any language that defines one.
    const forms = englishTexts.has(`${key}_zero`)
      ? ['zero', ...pluralCategories]
      : pluralCategories;
    return forms.map((form) => `${key}_${form}`);
  });

  test('has a text for every key and plural form', () => {
    expect(expectedKeys.filter((key) => !texts.get(key))).toEqual([]);
  });

  test('has no other key', () => {
    expect([...texts.keys()].filter((key) => !expectedKeys.includes(key))).toEqual([]);
  });

  test('has the placeholders of the English text', () => {
    const mismatches = [...texts].filter(([key, text]) => {
      const englishText = englishTexts.get(key) ?? englishTexts.get(`${getBaseKey(key)}_other`);
      return (
        String(listPlaceholders(key, text)) !== String(listPlaceholders(key, englishText ?? ''))
      );
    });

    expect(mismatches).toEqual([]);
  });
});
