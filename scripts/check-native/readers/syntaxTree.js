const Parser = require('tree-sitter');
const { read } = require('../files');

const GRAMMARS = {
  kt: require('@tree-sitter-grammars/tree-sitter-kotlin'),
  swift: require('tree-sitter-swift'),
};

const parseNative = (root, file) => {
  const parser = new Parser();
  parser.setLanguage(GRAMMARS[file.split('.').pop()]);
  return parser.parse(read(root, file)).rootNode;
};

const childrenOf = (node, type) =>
  node?.namedChildren.filter(child => child.type === type) ?? [];

const nameOf = node => node.childForFieldName('name').text;

const modifiersOf = node => childrenOf(node, 'modifiers')[0]?.text ?? '';

const methodsOf = type =>
  childrenOf(childrenOf(type, 'class_body')[0], 'function_declaration');

module.exports = { childrenOf, methodsOf, modifiersOf, nameOf, parseNative };
