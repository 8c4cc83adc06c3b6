const { ANDROID_MAIN, captures, find } = require('../files');
const {
  childrenOf,
  methodsOf,
  modifiersOf,
  nameOf,
  parseNative,
} = require('./syntaxTree');

const describeMethod = method => {
  const [list] = childrenOf(method, 'function_value_parameters');
  const parameters = childrenOf(list, 'parameter');
  const isPromise = /:\s*Promise$/.test(parameters.at(-1)?.text ?? '');
  return {
    name: nameOf(method),
    argumentCount: parameters.length - Number(isPromise),
    isPromise,
  };
};

/** The top-level classes, with what each offers to JavaScript. */
const readKotlinClasses = root =>
  find(root, ANDROID_MAIN, /\.kt$/).flatMap(file => {
    const tree = parseNative(root, file);
    const [packageName] = captures(tree.text, /^package (\S+)/gm);
    return childrenOf(tree, 'class_declaration').map(type => ({
      name: nameOf(type),
      fullName: `${packageName}.${nameOf(type)}`,
      text: type.text,
      moduleName: captures(type.text, /fun getName\(\)[^=]*= "(\w+)"/g)[0],
      methods: methodsOf(type)
        .filter(method => modifiersOf(method).includes('@ReactMethod'))
        .map(describeMethod),
    }));
  });

module.exports = { readKotlinClasses };
