import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStores } from '../../context/StoresContext';
import { t } from '../../localization/i18n';
import { Failure } from '../../utils/Failure';

/**
 * Runs a parent's action. One that needs Plus opens Plans and is run again
 * after a purchase; any other failure is explained.
 */
export const useAttempt = () => {
  const navigation = useNavigation();
  const { detour, diagnostics, toast } = useStores();

  return useCallback(
    async function attempt(action) {
      try {
        await action();
      } catch (error) {
        if (error?.code === 'plusRequired') {
          detour.begin(() => attempt(action));
          navigation.navigate('Plans');
        } else if (error instanceof Failure) {
          const keys = [`failures.${error.code}`, 'failures.unknown'];
          toast.show(t(keys, error.details));
        } else {
          diagnostics.recordCrash(error);
          toast.show(t('failures.unknown'));
        }
      }
    },
    [navigation, detour, diagnostics, toast],
  );
};
