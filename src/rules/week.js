import { EVERY_DAY } from '../constants/weekdays';

// From Unicode's CLDR week data, which Hermes does not expose.
const REGIONS_STARTING_ON = {
  5: 'MV',
  6: 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY',
  7:
    'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE ' +
    'KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW ' +
    'UM US VE VI WS YE ZA ZW',
};

export const firstWeekdayIn = region =>
  EVERY_DAY.find(day =>
    REGIONS_STARTING_ON[day]?.split(' ').includes(region),
  ) ?? 1;

export const weekStartingOn = firstWeekday => [
  ...EVERY_DAY.slice(firstWeekday - 1),
  ...EVERY_DAY.slice(0, firstWeekday - 1),
];

export const sameDays = (a, b) =>
  a.length === b.length && a.every(day => b.includes(day));
