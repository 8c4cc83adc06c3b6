import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStores } from '../../context/StoresContext';

/** For a screen that interrupted something: leaves it and carries on. */
export const useDetour = () => {
  const navigation = useNavigation();
  const [interrupted] = useState(useStores().detour.take);
  const carryOn = useCallback(() => {
    navigation.goBack();
    interrupted?.();
  }, [navigation, interrupted]);
  return { hasInterrupted: Boolean(interrupted), carryOn };
};
