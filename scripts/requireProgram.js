const which = require('which');

// Debian puts servers outside an ordinary user's PATH.
const SEARCH_PATH = `${process.env.PATH}:/usr/sbin`;

/** The full path of a system program, or an error that says how to install it. */
const requireProgram = (name, debianPackages = name) => {
  const found = which.sync(name, { path: SEARCH_PATH, nothrow: true });
  if (found) return found;
  throw new Error(
    `${name} is missing. Install it with:\n  sudo apt-get install ${debianPackages}`,
  );
};

module.exports = { requireProgram };
