import { DAY, MINUTE } from '../../constants/time';

const FIELDS = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
};

// iOS may apply the phone's 24-hour setting even to a fixed locale.
const parseWallTime = text => {
  const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
  const half = text.match(/([AP])M/)?.[1];
  const hourOfDay = half ? (hour % 12) + (half === 'P' ? 12 : 0) : hour % 24;
  return Date.UTC(year, month - 1, day, hourOfDay, minute);
};

/**
 * Answers a zone's UTC offset, in ms, at any instant. It asks Intl and never
 * Date: Hermes keeps Date in the zone that the process started in.
 */
const createZone = timeZone => {
  const formatter = new Intl.DateTimeFormat('en-US', {
    ...FIELDS,
    ...(timeZone && { timeZone }),
  });
  const offsets = new Map();
  const lookUp = instant => {
    if (!offsets.has(instant)) {
      offsets.set(instant, parseWallTime(formatter.format(instant)) - instant);
    }
    return offsets.get(instant);
  };

  // Intl is a native call on a phone, so most days cost one look-up.
  return instant => {
    const dayStart = Math.floor(instant / DAY) * DAY;
    const offset = lookUp(dayStart);
    return offset === lookUp(dayStart + DAY)
      ? offset
      : lookUp(Math.floor(instant / MINUTE) * MINUTE);
  };
};

/** Keeps one zone until `key` changes. With no name it is the system's. */
export const createZoneCache = () => {
  let current;
  return (key, timeZone) => {
    if (current?.key !== key) current = { key, offsetAt: createZone(timeZone) };
    return current.offsetAt;
  };
};
