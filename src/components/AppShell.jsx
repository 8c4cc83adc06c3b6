import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {
  AppearanceProvider,
  useAppearance,
} from '../context/AppearanceContext';
import { StoresContext } from '../context/StoresContext';
import { i18n } from '../localization/i18n';

const ThemedStatusBar = () => (
  <StatusBar
    barStyle={useAppearance().isDark ? 'light-content' : 'dark-content'}
  />
);

/** Everything that the base components need around them. */
export const AppShell = ({ stores, children }) => (
  <StoresContext value={stores}>
    <I18nextProvider i18n={i18n}>
      <AppearanceProvider reduceMotion={useReducedMotion()}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemedStatusBar />
            {children}
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </AppearanceProvider>
    </I18nextProvider>
  </StoresContext>
);
