import Slider from '@react-native-community/slider';
import { useAppearance } from '../context/AppearanceContext';
import { TARGET_SIZE } from './Touchable';

const STYLE = { height: TARGET_SIZE };

/** Whole numbers only, because the native slider's fractions are inexact. */
export const StepSlider = ({ name, text, value, min, max, onChange }) => {
  const { colors } = useAppearance();
  return (
    <Slider
      accessibilityLabel={name}
      accessibilityValue={{ text }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={1}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.soft}
      thumbTintColor={colors.accent}
      style={STYLE}
      onValueChange={next => onChange(Math.round(next))}
    />
  );
};
