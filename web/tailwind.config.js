const path = require('node:path');
const { TYPE } = require('../src/constants/type');
const phoneConfig = require('../tailwind.config');

// A phone scales text by itself. Here the preview's --text-scale does.
const scaled = (px, maxScale) =>
  `calc(${px}px * min(var(--text-scale), ${maxScale}))`;

module.exports = {
  ...phoneConfig,
  content: ['../src', '.'].map(dir => path.join(__dirname, dir, '**/*.jsx')),
  theme: {
    ...phoneConfig.theme,
    fontFamily: Object.fromEntries(
      Object.entries(phoneConfig.theme.fontFamily).map(([name, family]) => [
        name,
        [...family, 'sans-serif'],
      ]),
    ),
    fontSize: Object.fromEntries(
      Object.entries(TYPE).map(([name, { size, line, maxScale }]) => [
        name,
        [size, line].filter(Boolean).map(px => scaled(px, maxScale)),
      ]),
    ),
  },
};
