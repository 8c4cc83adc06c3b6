import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../context/AppearanceContext';

/** iOS presents nothing else until a closed overlay has faded. */
export const FADE_MS = 400;

/** Mount it to show it. A tap outside, or Android's back, closes it. */
export const Overlay = ({ name, onClose, className, children }) => {
  const { top } = useSafeAreaInsets();
  const { reduceMotion } = useAppearance();
  const navigation = useContext(NavigationContext);

  // Left open, it would cover the routine that a tapped reminder opens.
  useEffect(
    () => navigation?.addListener('blur', onClose),
    [navigation, onClose],
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={name}
      animationType={reduceMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View
        className={`flex-1 items-center bg-scrim ${className}`}
        style={{ paddingTop: top + 16 }}
        onAccessibilityEscape={onClose}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="absolute inset-0"
          onPress={onClose}
        />
        {children}
      </View>
    </Modal>
  );
};
