// The app's mark, a house that speaks, as one even-odd path on a 24-unit grid.
const GRID = 24;

const HOUSE =
  'M10.7,2.5 a2,2 0 0 1 2.6,0 l8,6.8 a2,2 0 0 1 0.7,1.5 V19 a3,3 0 0 1 -3,3 ' +
  'H5 a3,3 0 0 1 -3,-3 V10.8 a2,2 0 0 1 0.7,-1.5 Z';

const VOICE = { x: 8, y: 14.2, radius: 1.5 };
const WAVE_HALF_WIDTH = 0.85;

const pointAt = (radius, degrees) => {
  const angle = (degrees * Math.PI) / 180;
  const x = VOICE.x + radius * Math.cos(angle);
  const y = VOICE.y + radius * Math.sin(angle);
  return `${x.toFixed(2)},${y.toFixed(2)}`;
};

const arc = (radius, clockwise, end) =>
  `A${radius.toFixed(2)},${radius.toFixed(2)} 0 0 ${Number(clockwise)} ${end}`;

const dot = ({ radius }) =>
  [
    `M${pointAt(radius, 0)}`,
    arc(radius, true, pointAt(radius, 180)),
    arc(radius, true, pointAt(radius, 0)),
    'Z',
  ].join(' ');

const wave = (radius, spread) => {
  const outer = radius + WAVE_HALF_WIDTH;
  const inner = radius - WAVE_HALF_WIDTH;
  return [
    `M${pointAt(outer, -spread)}`,
    arc(outer, true, pointAt(outer, spread)),
    arc(WAVE_HALF_WIDTH, true, pointAt(inner, spread)),
    arc(inner, false, pointAt(inner, -spread)),
    arc(WAVE_HALF_WIDTH, true, pointAt(outer, -spread)),
    'Z',
  ].join(' ');
};

const MARK = [HOUSE, dot(VOICE), wave(4.5, 32), wave(8.2, 30)].join(' ');

/** The transform that centres a mark of `size` on a square `canvas`. */
const place = (canvas, size) => ({
  offset: (canvas - size) / 2,
  scale: Number((size / GRID).toFixed(4)),
});

module.exports = { MARK, place };
