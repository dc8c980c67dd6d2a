import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const partsDirectory = path.join(__dirname, '../assets/locales/parts');

export function readTranslations(language) {
  const translations = {};
  for (const part of readdirSync(partsDirectory)) {
    const filePath = path.join(partsDirectory, part, `${language}.json`);
    if (existsSync(filePath)) translations[part] = JSON.parse(readFileSync(filePath, 'utf8'));
  }
  return translations;
}

export const resources = Object.fromEntries(
  ['en', 'ar', 'de', 'es', 'fr', 'hi', 'pt'].map((language) => [
    language,
    { translation: readTranslations(language) },
  ]),
);
