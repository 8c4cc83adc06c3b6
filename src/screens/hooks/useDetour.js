import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useStores } from '../../context/StoresContext';

/** For a screen that interrupted something: leaves it and carries on. */
export const useDetour = () => {
  const navigation = useNavigation();
  const { take } = useStores().detour;
  const [interrupted] = useState(take);
  // A double tap begins a second detour, which must not wait for a later visit.
  useEffect(() => () => void take(), [take]);
  const carryOn = useCallback(() => {
    navigation.goBack();
    interrupted?.();
  }, [navigation, interrupted]);
  return { hasInterrupted: Boolean(interrupted), carryOn };
};
