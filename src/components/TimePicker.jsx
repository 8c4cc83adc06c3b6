import { MINUTE } from '../constants/time';
import { useLocale } from '../context/phoneHooks';
import { minuteOfDay } from '../rules/localTime';
import { formatTime } from '../rules/wording';
import { WallClockPicker } from './WallClockPicker';

// The native pickers mistake the very first instant of 1970 for no value.
const ANY_DAY = Date.UTC(2001, 0, 15);

export const TimePicker = ({ time, onChange, ...props }) => {
  const { uses24HourClock } = useLocale();
  return (
    <WallClockPicker
      mode="time"
      value={ANY_DAY + minuteOfDay(time) * MINUTE}
      text={formatTime(time, uses24HourClock)}
      onChange={value => {
        const date = new Date(value);
        onChange({ hour: date.getUTCHours(), minute: date.getUTCMinutes() });
      }}
      {...props}
    />
  );
};
