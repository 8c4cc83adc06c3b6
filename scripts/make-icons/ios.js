const { launchBrowser } = require('../../tests/browser/support/browser');
const { PALETTE } = require('../../src/constants/palette');
const { MARK, place } = require('./mark');

const CATALOG = 'ios/FamilyRoutine/Images.xcassets';
const IN_DARK = { appearances: [{ appearance: 'luminosity', value: 'dark' }] };

const svg = ({ canvas, size, color }) => {
  const { offset, scale } = place(canvas, size);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${canvas}" height="${canvas}" viewBox="0 0 ${canvas} ${canvas}">
  <path transform="translate(${offset} ${offset}) scale(${scale})" fill="${color}" fill-rule="evenodd" d="${MARK}"/>
</svg>
`;
};

// The page is opaque, so the PNG has no alpha channel, as the App Store demands.
const appIcon = async (color, ground) => {
  const canvas = 1024;
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage({
      viewport: { width: canvas, height: canvas },
    });
    const mark = svg({ canvas, size: 744, color });
    await page.setContent(
      `<body style="margin:0;background:${ground}">${mark}`,
    );
    return await page.screenshot();
  } finally {
    await browser.close();
  }
};

const contents = entries =>
  `${JSON.stringify({ ...entries, info: { author: 'xcode', version: 1 } }, null, 2)}\n`;

const images = (extension, traits) =>
  contents({
    images: [
      { filename: `light.${extension}`, idiom: 'universal', ...traits },
      {
        filename: `dark.${extension}`,
        idiom: 'universal',
        ...traits,
        ...IN_DARK,
      },
    ],
  });

const colorSet = role => {
  const entry = hex => {
    const [red, green, blue] = hex.match(/\w\w/g).map(byte => `0x${byte}`);
    const components = { red, green, blue, alpha: '1.000' };
    return { idiom: 'universal', color: { 'color-space': 'srgb', components } };
  };
  return contents({
    colors: [
      entry(PALETTE.light[role]),
      { ...entry(PALETTE.dark[role]), ...IN_DARK },
    ],
  });
};

const iosFiles = async splashSize => {
  const { light, dark } = PALETTE;
  const icon = `${CATALOG}/AppIcon.appiconset`;
  const logo = `${CATALOG}/SplashLogo.imageset`;
  const splash = color => svg({ canvas: splashSize, size: splashSize, color });
  return {
    [`${icon}/Contents.json`]: images('png', {
      platform: 'ios',
      size: '1024x1024',
    }),
    [`${icon}/light.png`]: await appIcon(light.onAccent, light.accent),
    [`${icon}/dark.png`]: await appIcon(dark.accent, dark.ground),
    [`${logo}/Contents.json`]: images('svg'),
    [`${logo}/light.svg`]: splash(light.accent),
    [`${logo}/dark.svg`]: splash(dark.accent),
    [`${CATALOG}/Ground.colorset/Contents.json`]: colorSet('ground'),
    [`${CATALOG}/AccentColor.colorset/Contents.json`]: colorSet('accent'),
  };
};

module.exports = { iosFiles };
