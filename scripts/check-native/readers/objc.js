const { IOS_APP, captures, find, read } = require('../files');

const COMMENT = /\/\/.*|\/\*[\s\S]*?\*\//g;
const MODULE = /RCT_EXTERN_MODULE\((\w+),\s*(\w+)\)([\s\S]*?)@end/g;
const METHOD = /RCT_EXTERN_METHOD\(((?:[^()]|\([^()]*\))*)\)/g;

const describeMethod = declaration => {
  const [name] = declaration.match(/\w+/);
  const types = captures(declaration, /\(([^()]*)\)/g);
  const isPromise = types.at(-1) === 'RCTPromiseRejectBlock';
  return {
    name,
    selector: captures(declaration, /(\w+:)/g).join('') || name,
    types,
    argumentCount: types.length - (isPromise ? 2 : 0),
    isPromise,
  };
};

/** The modules as they are declared to React Native on iOS. */
const readObjcModules = root =>
  find(root, IOS_APP, /\.m$/)
    .map(file => read(root, file).replace(COMMENT, ''))
    .flatMap(source => [...source.matchAll(MODULE)])
    .map(([, moduleName, superclass, body]) => ({
      moduleName,
      superclass,
      methods: captures(body, METHOD).map(describeMethod),
    }));

module.exports = { readObjcModules };
