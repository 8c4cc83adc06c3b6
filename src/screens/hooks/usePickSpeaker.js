import { useNavigation } from '@react-navigation/native';
import { useStores } from '../../context/StoresContext';
import { useAttempt } from './useAttempt';

const EXPLAINED = [
  'localNetworkDenied',
  'noWifi',
  'noPlayServices',
  'speakerNotFound',
];

/** Opens the system's picker, or the screen that says why it cannot open. */
export const usePickSpeaker = () => {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { speakerPicker, detour } = useStores();

  const pickSpeaker = (options = {}) =>
    attempt(async () => {
      const { asDefault = true, onPicked } = options;
      try {
        const picked = await (asDefault
          ? speakerPicker.pickDefault()
          : speakerPicker.pick());
        if (picked) onPicked?.(picked);
      } catch (error) {
        if (!EXPLAINED.includes(error?.code)) throw error;
        detour.begin(() => pickSpeaker(options));
        navigation.navigate('Speaker', { problem: error.code });
      }
    });
  return pickSpeaker;
};
