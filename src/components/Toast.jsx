import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SECOND } from '../constants/time';
import { useStores, useStoreState } from '../context/StoresContext';
import { Announced } from './Announced';

const SHOWN_FOR = 6 * SECOND;
// Clear of a footer's button and of Add.
const LIFT = 96;

export const Toast = () => {
  const { hide } = useStores().toast;
  const toast = useStoreState('toast', state => state.toast);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    const timer = toast && setTimeout(hide, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast, hide]);

  if (!toast) return null;
  return (
    <View
      className="absolute inset-x-4 items-center"
      style={{ bottom: bottom + LIFT, pointerEvents: 'none' }}
    >
      <View className="max-w-full rounded-2xl bg-ink px-4 py-3">
        <Announced tone="onAccent" weight="medium">
          {toast.text}
        </Announced>
      </View>
    </View>
  );
};
