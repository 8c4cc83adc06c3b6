import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTE } from '../constants/palette';
import { useStoreState } from './StoresContext';

const LARGE_TEXT = 1.4;

const AppearanceContext = createContext(null);

export const AppearanceProvider = ({ reduceMotion, children }) => {
  const isDark = useColorScheme() === 'dark';
  const isLargeText = useStoreState('phone', s => s.textScale >= LARGE_TEXT);
  const appearance = useMemo(
    () => ({
      colors: isDark ? PALETTE.dark : PALETTE.light,
      isDark,
      isLargeText,
      reduceMotion,
    }),
    [isDark, isLargeText, reduceMotion],
  );
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
};

export const useAppearance = () => useContext(AppearanceContext);
