const { PALETTE } = require('../../src/constants/palette');
const { MARK, place } = require('./mark');

const RES = 'android/app/src/main/res';
const WHITE = PALETTE.light.onAccent;

const disc = (canvas, color) => {
  const r = canvas / 2;
  return `
    <path
        android:fillColor="${color}"
        android:pathData="M0,${r} a${r},${r} 0 0 1 ${canvas},0 a${r},${r} 0 0 1 -${canvas},0 Z" />`;
};

const vector = ({ canvas, size, color, ground }) => {
  const { offset, scale } = place(canvas, size);
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${canvas}dp"
    android:height="${canvas}dp"
    android:viewportWidth="${canvas}"
    android:viewportHeight="${canvas}">${ground ? disc(canvas, ground) : ''}
    <group
        android:scaleX="${scale}"
        android:scaleY="${scale}"
        android:translateX="${offset}"
        android:translateY="${offset}">
        <path
            android:fillColor="${color}"
            android:fillType="evenOdd"
            android:pathData="${MARK}" />
    </group>
</vector>
`;
};

const colors = values => {
  const lines = Object.entries(values).map(
    ([name, value]) => `    <color name="${name}">${value}</color>\n`,
  );
  return `<resources>\n${lines.join('')}</resources>\n`;
};

const androidFiles = splashSize => {
  const { light, dark } = PALETTE;
  const splash = color => vector({ canvas: 288, size: splashSize, color });
  return {
    [`${RES}/values/colors.xml`]: colors({
      accent: light.accent,
      ground: light.ground,
      icon_ground: light.accent,
    }),
    [`${RES}/values-night/colors.xml`]: colors({
      accent: dark.accent,
      ground: dark.ground,
    }),
    [`${RES}/drawable/splash_logo.xml`]: splash(light.accent),
    [`${RES}/drawable-night/splash_logo.xml`]: splash(dark.accent),
    [`${RES}/drawable/ic_reminder.xml`]: vector({
      canvas: 24,
      size: 24,
      color: WHITE,
    }),
    // A launcher may mask all but the middle 66 dp.
    [`${RES}/drawable/ic_launcher_foreground.xml`]: vector({
      canvas: 108,
      size: 48,
      color: WHITE,
    }),
    // Android 7 has no adaptive icons.
    [`${RES}/mipmap-anydpi/ic_launcher.xml`]: vector({
      canvas: 48,
      size: 30,
      color: WHITE,
      ground: light.accent,
    }),
  };
};

module.exports = { androidFiles };
