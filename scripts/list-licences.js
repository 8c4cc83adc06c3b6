// Writes the list behind "Open-source licences". Run it when a dependency changes.
const fs = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../package.json');

const ROOT = path.join(__dirname, '..');

const copyrightIn = file =>
  fs.readFileSync(file, 'utf8').match(/^Copyright (\(c\)|©|\d).*/im)?.[0];

const describePackage = name => {
  const folder = path.join(ROOT, 'node_modules', name);
  const { license } = require(path.join(folder, 'package.json'));
  const file = fs.readdirSync(folder).find(each => /^licen[sc]e/i.test(each));
  const copyright = file && copyrightIn(path.join(folder, file));
  const holder = copyright?.replace(/\s*[<(][^\s]*[@/][^\s]*[>)]/g, '').trim();
  return { name, notice: [license, holder].filter(Boolean).join('. ') };
};

const listLicences = () => [
  ...Object.keys(dependencies).map(describePackage),
  {
    name: 'lighttpd',
    notice: 'BSD-3-Clause. Copyright (c) 2004, Jan Kneschke',
  },
  { name: 'Reddit Sans', notice: 'SIL Open Font License 1.1' },
];

module.exports = { listLicences };

if (require.main === module) {
  const file = path.join(ROOT, 'src/constants/licences.json');
  fs.writeFileSync(file, `${JSON.stringify(listLicences(), null, 2)}\n`);
}
