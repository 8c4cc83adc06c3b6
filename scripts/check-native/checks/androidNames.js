const { ANDROID_MAIN, captures, find, read } = require('../files');
const { readKotlinClasses } = require('../readers/kotlin');
const { parseXml } = require('../readers/xml');

const RES = `${ANDROID_MAIN}/res`;
const COMPONENTS = [
  'application',
  'activity',
  'receiver',
  'service',
  'provider',
];

const classesInManifest = (root, namespace) => {
  const manifest = parseXml(root, `${ANDROID_MAIN}/AndroidManifest.xml`);
  const values = (tag, attribute) =>
    [...manifest.getElementsByTagName(tag)].map(
      element => element.getAttribute(attribute) ?? '',
    );
  return [
    ...COMPONENTS.flatMap(tag => values(tag, 'android:name')),
    ...values('meta-data', 'android:value').filter(value =>
      /^[a-z]\w*(\.\w+)*\.[A-Z]\w+$/.test(value),
    ),
  ].map(name => (name.startsWith('.') ? namespace + name : name));
};

const classProblems = root => {
  const gradle = read(root, 'android/app/build.gradle');
  const [namespace] = captures(gradle, /namespace = "(.+)"/g);
  const defined = readKotlinClasses(root).map(({ fullName }) => fullName);
  const kept = captures(
    read(root, 'android/app/proguard-rules.pro'),
    /^-keep class ([\w.]+)/gm,
  ).filter(name => name.startsWith(namespace));
  return [...new Set([...classesInManifest(root, namespace), ...kept])]
    .filter(name => !defined.includes(name))
    .map(name => `The class ${name} is named but does not exist`);
};

/** As "drawable/ic_reminder". */
const definedResources = root =>
  find(root, RES, /./).flatMap(file => {
    const [, type, name] = file.match(/([a-z]+)[^/]*\/(\w+)[^/]*$/);
    if (type !== 'values') return [`${type}/${name}`];
    return [...parseXml(root, file).documentElement.childNodes]
      .filter(node => node.tagName)
      .map(node => `${node.tagName}/${node.getAttribute('name')}`);
  });

const resourceProblems = root => {
  const search = (folder, files, pattern) =>
    find(root, folder, files).flatMap(file =>
      captures(read(root, file), pattern),
    );
  const icons = search('src', /\.js$/, /smallIcon: '(\w+)'/g).map(
    name => `drawable/${name}`,
  );
  const used = [
    ...icons,
    ...search(ANDROID_MAIN, /\.xml$/, /@(\w+\/\w+)/g),
    ...search(ANDROID_MAIN, /\.kt$/, /(?<![\w.])R\.(\w+\.\w+)/g).map(name =>
      name.replace('.', '/'),
    ),
  ];
  const defined = definedResources(root);
  const kept = search(RES, /keep\.xml$/, /@(\w+\/\w+)/g);
  return [
    ...[...new Set(used)]
      .filter(name => !defined.includes(name))
      .map(name => `The resource ${name} is named but does not exist`),
    ...icons
      .filter(name => !kept.includes(name))
      .map(name => `The shrinker would remove ${name}`),
  ];
};

module.exports = root => [...classProblems(root), ...resourceProblems(root)];
