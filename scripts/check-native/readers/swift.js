const { IOS_APP, captures, find } = require('../files');
const {
  childrenOf,
  methodsOf,
  modifiersOf,
  nameOf,
  parseNative,
} = require('./syntaxTree');

const objcNameOf = node => captures(modifiersOf(node), /@objc\((\S+)\)/g)[0];

const typeOf = parameter =>
  parameter.text.replace(/^[^:]*:\s*(@escaping\s+)?/, '');

const describeMethod = method => ({
  // Swift derives a longer selector when there are parameters, so those must spell theirs.
  selector: objcNameOf(method) ?? nameOf(method),
  types: childrenOf(method, 'parameter').map(typeOf),
});

/** The top-level classes, with the instance methods that Objective-C can call. */
const readSwiftClasses = root =>
  find(root, IOS_APP, /\.swift$/)
    .flatMap(file => childrenOf(parseNative(root, file), 'class_declaration'))
    .map(type => ({
      name: nameOf(type),
      objcName: objcNameOf(type),
      superclass: childrenOf(type, 'inheritance_specifier')[0]?.text,
      methods: methodsOf(type)
        .filter(method => modifiersOf(method).includes('@objc'))
        .filter(method => !/\bstatic\b/.test(modifiersOf(method)))
        .map(describeMethod),
    }));

module.exports = { readSwiftClasses };
