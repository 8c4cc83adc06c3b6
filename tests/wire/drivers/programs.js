const { execFileSync } = require('node:child_process');
const { requireProgram } = require('../../../scripts/requireProgram');

// Debian's modules are installed for Debian's own Python.
const findPython = () => {
  const python = requireProgram(
    process.env.PYTHON_PATH ?? '/usr/bin/python3',
    'python3-pychromecast',
  );
  try {
    execFileSync(python, ['-c', 'import pychromecast'], { stdio: 'ignore' });
  } catch {
    throw new Error(
      'pychromecast is missing. Install it with:\n  sudo apt-get install python3-pychromecast',
    );
  }
  return python;
};

/** Finds every program that the wire runs on, or says how to install it. */
module.exports = () => ({
  espeak: requireProgram('espeak-ng'),
  lighttpd: requireProgram('lighttpd'),
  openssl: requireProgram('openssl'),
  python: findPython(),
});
