import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { useAppearance } from '../context/AppearanceContext';

export const Ground = () => {
  const { colors } = useAppearance();
  return (
    <LinearGradient
      colors={[colors.ground, colors.groundEnd]}
      style={StyleSheet.absoluteFill}
    />
  );
};
