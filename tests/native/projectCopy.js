const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const ROOT = path.join(__dirname, '../..');
const COPIED = [
  'android',
  'assets',
  'ios',
  'patches',
  'src',
  'index.js',
  'package.json',
];
const BUILD_OUTPUT = /^(build|Pods|\.gradle|\.cxx|\.kotlin)$/;

/** A temporary copy of the project. Its node_modules is the real one: never edit there. */
const copyProject = () => {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'native-'));
  const at = file => path.join(root, file);
  for (const entry of COPIED) {
    fs.cpSync(path.join(ROOT, entry), at(entry), {
      recursive: true,
      filter: source => !BUILD_OUTPUT.test(path.basename(source)),
    });
  }
  fs.symlinkSync(path.join(ROOT, 'node_modules'), at('node_modules'));

  return {
    root,
    write: (file, text) => fs.writeFileSync(at(file), text),
    remove: file => fs.rmSync(at(file)),
    rename: (from, to) => fs.renameSync(at(from), at(to)),
    replace: (file, from, to) => {
      const before = fs.readFileSync(at(file), 'utf8');
      const after = before.replace(from, to);
      if (after === before) throw new Error(`${file} has no ${from}`);
      fs.writeFileSync(at(file), after);
    },
    discard: () => fs.rmSync(root, { recursive: true }),
  };
};

module.exports = { copyProject };
