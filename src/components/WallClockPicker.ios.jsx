import DateTimePicker from '@react-native-community/datetimepicker';
import { useAppearance } from '../context/AppearanceContext';

const STYLE = { alignSelf: 'center' };

/** Picks a time or a date. Its values are wall times, so it works in UTC. */
export const WallClockPicker = ({
  name,
  mode,
  value,
  earliest,
  isCompact,
  onChange,
}) => {
  const { colors } = useAppearance();
  return (
    <DateTimePicker
      accessibilityLabel={name}
      mode={mode}
      display={isCompact ? 'compact' : 'spinner'}
      timeZoneName="UTC"
      value={new Date(value)}
      minimumDate={earliest && new Date(earliest)}
      accentColor={colors.accent}
      style={STYLE}
      onValueChange={(_, date) => onChange(date.getTime())}
    />
  );
};
