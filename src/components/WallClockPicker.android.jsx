import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useLocale } from '../context/phoneHooks';
import { Label } from './Label';
import { Touchable } from './Touchable';

export const WallClockPicker = ({
  name,
  mode,
  value,
  text,
  earliest,
  isCompact,
  onChange,
}) => {
  const { uses24HourClock } = useLocale();
  const open = () =>
    DateTimePickerAndroid.open({
      mode,
      display: mode === 'time' ? 'spinner' : 'default',
      is24Hour: uses24HourClock,
      timeZoneName: 'UTC',
      value: new Date(value),
      minimumDate: earliest && new Date(earliest),
      onValueChange: (_, date) => onChange(date.getTime()),
    });

  return (
    <Touchable
      name={`${name}, ${text}`}
      onPress={open}
      className="items-center justify-center rounded-xl bg-inset px-3 py-2"
    >
      <Label size={isCompact ? 'body' : 'display'} weight="bold">
        {text}
      </Label>
    </Touchable>
  );
};
