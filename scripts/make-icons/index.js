// Writes both platforms' icons, splash logos and native colours. Needs Chromium.
const fs = require('node:fs');
const path = require('node:path');
const { androidFiles } = require('./android');
const { iosFiles } = require('./ios');

const SPLASH_LOGO_POINTS = 112;

const write = files => {
  for (const [name, content] of Object.entries(files)) {
    const file = path.join(__dirname, '../..', name);
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(file, content);
  }
};

write(androidFiles(SPLASH_LOGO_POINTS));
iosFiles(SPLASH_LOGO_POINTS).then(write);
