const { parse } = require('@babel/parser');
const { find, read } = require('../files');

function* walk(node, ancestors) {
  yield [node, ...ancestors];
  for (const child of Object.values(node).flat()) {
    if (typeof child?.type === 'string') {
      yield* walk(child, [node, ...ancestors]);
    }
  }
}

const importsUnrenamed = ({ type, imported, local }) =>
  type === 'ImportSpecifier' && imported.name === local.name;

/** Every use of the identifier `name` in the app, with its ancestors, nearest first. */
const usesOf = (root, name) =>
  ['index.js', ...find(root, 'src', /\.jsx?$/)].flatMap(file => {
    const source = read(root, file);
    if (!source.includes(name)) return [];
    const tree = parse(source, { sourceType: 'module', plugins: ['jsx'] });
    return [...walk(tree.program, [])]
      .filter(([node]) => node.type === 'Identifier' && node.name === name)
      .filter(([, parent]) => !importsUnrenamed(parent))
      .map(([node, ...ancestors]) => ({
        where: `${file}:${node.loc.start.line}`,
        ancestors,
      }));
  });

const memberName = node =>
  node.type === 'MemberExpression' && !node.computed
    ? node.property.name
    : undefined;

const describeUse = ({ where, ancestors: [module, member, call] }) => {
  const moduleName = memberName(module);
  if (moduleName && member.callee?.name === 'NativeEventEmitter') {
    return { where, kind: 'events', moduleName };
  }
  const isPlainCall =
    moduleName &&
    memberName(member) &&
    call.callee === member &&
    call.arguments.every(({ type }) => type !== 'SpreadElement');
  if (!isPlainCall) return { where, kind: 'unreadable' };
  return {
    where,
    kind: 'call',
    moduleName,
    name: memberName(member),
    argumentCount: call.arguments.length,
  };
};

const readNativeUses = root => usesOf(root, 'NativeModules').map(describeUse);

const readHeadlessTasks = root =>
  usesOf(root, 'registerHeadlessTask').map(
    ({ ancestors: [, call] }) => call.arguments?.[0].value,
  );

module.exports = { readHeadlessTasks, readNativeUses };
