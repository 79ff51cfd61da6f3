const { light } = require('./src/shared/ui/palettes.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [
    './App.tsx',
    './src/**/*.tsx',
    './desktop/**/*.tsx',
    '!./src/**/tests/**',
  ],
  presets: [require('nativewind/preset')],
  // A finger leaves :hover on whatever it last touched.
  future: { hoverOnlyWhenSupported: true },
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(light).map(role => [role, `var(--${role})`]),
      ),
    },
  },
};
