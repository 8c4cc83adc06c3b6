const { captures } = require('../files');
const { readHeadlessTasks } = require('../readers/javascript');
const { readKotlinClasses } = require('../readers/kotlin');

module.exports = root => {
  const registered = readHeadlessTasks(root);
  const started = readKotlinClasses(root).flatMap(({ text }) =>
    captures(text, /HeadlessJsTaskConfig\(\s*"(\w+)"/g),
  );
  return [
    ...started
      .filter(name => !registered.includes(name))
      .map(name => `Kotlin starts ${name}, which JavaScript does not register`),
    ...registered
      .filter(name => !started.includes(name))
      .map(name => `JavaScript registers ${name}, which Kotlin never starts`),
  ];
};
