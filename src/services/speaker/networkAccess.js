import { NativeModules, Platform } from 'react-native';
import { CastContext } from 'react-native-google-cast';
import { Failure } from '../../utils/Failure';
import { sleep } from '../../utils/sleep';
import { readWifiAddress } from '../device/network';

const PROBE_MS = 1000;
const PROMPT_APPEARS_MS = 500;

export const createNetworkAccess = device => {
  let probing;

  const untilActive = () =>
    new Promise(resolve => {
      const stop = device.onAppStateChange(state => {
        if (state !== 'active') return;
        stop();
        resolve();
      });
    });

  // iOS also answers "denied" while its prompt is still on screen.
  const probe = async () => {
    const look = () => NativeModules.SpeechFile.probeLocalNetwork(PROBE_MS);
    if ((await look()) !== 'denied') return true;
    await sleep(PROMPT_APPEARS_MS);
    if (device.appState() !== 'active') await untilActive();
    return (await look()) !== 'denied';
  };

  const requireLocalNetwork = async () => {
    const allowed = await (probing ??= probe().catch(() => true));
    if (allowed) return;
    probing = undefined;
    throw new Failure('localNetworkDenied');
  };

  const requirePlayServices = async () => {
    const state = await CastContext.getPlayServicesState();
    if (state !== 'success') throw new Failure('noPlayServices');
  };

  return {
    check: async () => {
      if (!(await readWifiAddress())) throw new Failure('noWifi');
      await (Platform.OS === 'ios'
        ? requireLocalNetwork()
        : requirePlayServices());
    },
    /** The permission can change only while the app is away. */
    forget: () => {
      probing = undefined;
    },
  };
};
