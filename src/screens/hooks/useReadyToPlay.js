import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStores, useStoreState } from '../../context/StoresContext';

/**
 * While the screen is up, looks for speakers and warms the voice. It waits for
 * a first pick, since looking is what makes iOS ask for the local network.
 */
export const useReadyToPlay = () => {
  const { speakers } = useStores();
  const hasSpeaker = useStoreState('speakers', s => s.known.length > 0);
  const isAway = useStoreState('phone', state => state.isAway);
  useFocusEffect(
    useCallback(
      () => (hasSpeaker && !isAway ? speakers.prepare() : undefined),
      [hasSpeaker, isAway, speakers],
    ),
  );
};
