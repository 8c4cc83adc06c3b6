// Monday is 1 and Sunday is 7, in storage and in every rule.
export const SCHOOL_DAYS = [1, 2, 3, 4, 5];
export const WEEKEND = [6, 7];
export const EVERY_DAY = [...SCHOOL_DAYS, ...WEEKEND];
