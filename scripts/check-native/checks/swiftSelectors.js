// A mismatch between NativeModules.m and Swift compiles, and crashes at the call.
const { readObjcModules } = require('../readers/objc');
const { readSwiftClasses } = require('../readers/swift');

const SWIFT_TYPES = {
  'NSString *': 'String',
  'NSArray<NSString *> *': '[String]',
  double: 'Double',
  BOOL: 'Bool',
};

const signatureOf = ({ selector, types }) =>
  `${selector}(${types.map(type => SWIFT_TYPES[type] ?? type).join(', ')})`;

const moduleProblems = ({ moduleName, superclass, methods }, classes) => {
  const swift = classes.find(({ objcName }) => objcName === moduleName);
  if (swift?.superclass !== superclass) {
    return [`No Swift subclass of ${superclass} is @objc(${moduleName})`];
  }
  const declared = methods.map(signatureOf);
  const defined = swift.methods.map(signatureOf);
  return [
    ...declared
      .filter(signature => !defined.includes(signature))
      .map(signature => `${moduleName} has no Swift method ${signature}`),
    ...defined
      .filter(signature => !declared.includes(signature))
      .map(signature => `${moduleName} does not declare ${signature}`),
  ];
};

module.exports = root => {
  const classes = readSwiftClasses(root);
  return readObjcModules(root).flatMap(module =>
    moduleProblems(module, classes),
  );
};
