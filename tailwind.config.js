const path = require('node:path');

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute paths, because the dev workspace re-exports this file from another directory.
  content: [path.join(__dirname, 'src/**/*.{js,jsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
};
