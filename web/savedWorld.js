import { createMMKV } from 'react-native-mmkv';
import { createWorld } from '../src/services/standInWorld';
import { tryWriteText } from '../src/storage/envelope';

const KEY = 'world';
// Things on screen go when the app closes; the rest is the system's to keep.
const NOT_KEPT = { notification: null, picker: null, sharedText: null };

export const openSavedWorld = () => {
  const disk = createMMKV({ id: 'preview' });
  const world = createWorld({
    ...JSON.parse(disk.getString(KEY) ?? '{}'),
    ...NOT_KEPT,
  });
  let timer;
  const save = () => {
    clearTimeout(timer);
    timer = undefined;
    tryWriteText(disk, KEY, JSON.stringify(world.getState()));
  };
  // Changes come in bursts, one for each routine.
  world.subscribe(() => (timer ??= setTimeout(save)));
  window.addEventListener('pagehide', () => timer && save());
  return world;
};
