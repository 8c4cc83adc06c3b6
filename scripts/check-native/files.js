const fs = require('node:fs');
const path = require('node:path');

// Paths are relative to a project's root, with forward slashes.
const ANDROID_MAIN = 'android/app/src/main';
const IOS_APP = 'ios/FamilyRoutine';

const read = (root, file) => fs.readFileSync(path.join(root, file), 'utf8');

const exists = (root, file) => fs.existsSync(path.join(root, file));

/** The visible entries of one folder. */
const list = (root, folder) =>
  fs
    .readdirSync(path.join(root, folder))
    .filter(name => !name.startsWith('.'))
    .map(name => `${folder}/${name}`);

/** The files at any depth whose path matches `pattern`. */
const find = (root, folder, pattern) =>
  list(root, folder).flatMap(entry => {
    if (fs.statSync(path.join(root, entry)).isDirectory()) {
      return find(root, entry, pattern);
    }
    return pattern.test(entry) ? [entry] : [];
  });

/** The first group of every match. */
const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

module.exports = { ANDROID_MAIN, IOS_APP, captures, exists, find, list, read };
