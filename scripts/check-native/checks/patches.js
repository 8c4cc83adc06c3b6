const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { captures, exists, list, read } = require('../files');

const PATCH_PACKAGE = [
  require.resolve('patch-package/index.js'),
  '--error-on-fail',
  // A patch made for another version is only a warning.
  '--error-on-warn',
];

/** Applies the patch to a copy of its files. A patch already in place changes nothing. */
const patchProblems = (root, patch, copy) => {
  const targets = captures(read(root, patch), /^--- a\/(\S+)/gm);
  const missing = targets.filter(file => !exists(root, file));
  if (missing.length > 0) return [`${patch} names a missing ${missing[0]}`];

  const library = path.basename(patch).split('+').slice(0, -1).join('/');
  const manifests = ['package.json', `node_modules/${library}/package.json`];
  for (const file of [patch, ...manifests, ...targets]) {
    fs.cpSync(path.join(root, file), path.join(copy, file));
  }
  const { status } = spawnSync(process.execPath, PATCH_PACKAGE, { cwd: copy });
  if (status !== 0) return [`${patch} does not fit the installed ${library}`];
  return targets.every(file => read(root, file) === read(copy, file))
    ? []
    : [`${patch} is not applied: run npx patch-package`];
};

module.exports = root =>
  list(root, 'patches').flatMap(patch => {
    const copy = fs.mkdtempSync(path.join(os.tmpdir(), 'patch-'));
    try {
      return patchProblems(root, patch, copy);
    } finally {
      fs.rmSync(copy, { recursive: true });
    }
  });
