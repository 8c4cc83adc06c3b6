import fc from 'fast-check';
import { NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { installNativeModules } from '../fakes/bridge';
import { wipeFiles } from '../fakes/files';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../fakes/bridge').createFsPackage(
    require('../fakes/files').PHONE_PATHS,
  ),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

installNativeModules(NativeModules);
for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${picker}Picker`] = {};
}
fc.configureGlobal({ seed: 20270106 });

afterEach(() => {
  global.setTimeZone();
  wipeFiles();
});
