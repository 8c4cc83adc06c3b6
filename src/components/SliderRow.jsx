import { View } from 'react-native';
import { Hint, Label } from './Label';
import { StepSlider } from './StepSlider';

export const SliderRow = props => (
  <View className="px-4 pb-1 pt-3">
    <View
      aria-hidden
      className="flex-row flex-wrap items-center justify-between gap-x-3"
    >
      <Label weight="medium">{props.name}</Label>
      <Hint>{props.text}</Hint>
    </View>
    <StepSlider {...props} />
  </View>
);
