const parts = require.context('../../assets/locales/parts', true, /\.json$/);

export const resources = {};
for (const path of parts.keys()) {
  const [, part, language] = path.match(/^\.\/(\w+)\/(\w+)\.json$/);
  resources[language] ??= { translation: {} };
  resources[language].translation[part] = parts(path);
}
