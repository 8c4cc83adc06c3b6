import { DAY, MINUTE } from '../constants/time';

const TRUSTED_FOR = 7 * DAY;
const CLOCK_CORRECTION = 5 * MINUTE;

export const NO_PLUS = {
  plusActive: false,
  plan: null,
  inTrial: false,
  expiresAt: null,
};

/** A check time in the future says nothing about how old the answer is. */
export const isStillTrusted = (checkedAt, now) => {
  const age = now - Date.parse(checkedAt);
  return age > -CLOCK_CORRECTION && age <= TRUSTED_FOR;
};
