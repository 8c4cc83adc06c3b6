import { SCHOOL_DAYS } from '../../src/constants/weekdays';

export const aDraft = changes => ({
  title: 'Shoes on',
  message: 'We leave in five minutes. Who has their shoes on?',
  hour: 7,
  minute: 30,
  weekdays: SCHOOL_DAYS,
  voiceLang: 'en-US',
  rate: 0.5,
  ...changes,
});
