const path = require('node:path');

const palettes = require('./src/theme/palettes.json');

function toKebabCase(token) {
  return token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  // An absolute path, because dev/ is a second Expo project that re-exports this file.
  content: [path.join(__dirname, 'src/**/*.{js,jsx}')],
  presets: [require('nativewind/preset')],
  // ThemeScope selects the theme, so no class depends on the system color scheme.
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(palettes.light).map((token) => [toKebabCase(token), `var(--${token})`]),
      ),
    },
    extend: {
      borderRadius: { input: '14px', card: '20px', sheet: '28px' },
    },
  },
};
