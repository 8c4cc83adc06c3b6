// Writes the two-note chime as raw mono 16-bit PCM, once for each usual rate.
require('@babel/register');
const fs = require('node:fs');
const path = require('node:path');
const { CHIME_RATES } = require('../src/rules/wav');

const SECONDS = 0.9;
const NOTES = [
  { hertz: 659.25, start: 0 },
  { hertz: 880, start: 0.22 },
];

const bell = (hertz, time) => {
  if (time < 0) return 0;
  const phase = 2 * Math.PI * hertz * time;
  const envelope = Math.min(1, time / 0.015) * Math.exp(-5 * time);
  return envelope * (Math.sin(phase) + 0.15 * Math.sin(2 * phase));
};

for (const rate of CHIME_RATES) {
  const pcm = Buffer.alloc(2 * Math.round(SECONDS * rate));
  for (let frame = 0; frame < pcm.length / 2; frame += 1) {
    const time = frame / rate;
    const sum = NOTES.reduce((s, n) => s + bell(n.hertz, time - n.start), 0);
    const fadeOut = Math.min(1, (SECONDS - time) / 0.15);
    pcm.writeInt16LE(Math.round(0.2 * 32_767 * sum * fadeOut), 2 * frame);
  }
  const name = `../assets/sounds/chime-${rate}.pcm`;
  fs.writeFileSync(path.join(__dirname, name), pcm);
}
