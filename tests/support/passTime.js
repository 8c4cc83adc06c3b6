import { isAndroid, wait } from './phone';

/** Runs `task` as Android does with no screen, and lets the process go after. */
const inBackground = async (phone, task) => {
  const wasClosed = !phone.stores;
  task(phone.boot());
  await wait(1500);
  if (wasClosed) await phone.kill();
};

/** Lets the clock run to `end`, delivering each reminder as the system would. */
export const runUntil = async (phone, end) => {
  const { notifee, handlers } = phone;
  const limit = new Date(end).getTime();
  for (let next; (next = notifee.nextAlarm()) && next[1] <= limit;) {
    jest.setSystemTime(Math.max(Date.now(), next[1]));
    const event = notifee.fire(next[0]);
    // iOS runs no JavaScript for a reminder while the app is closed.
    if (isAndroid) await inBackground(phone, () => handlers.background(event));
  }
  jest.setSystemTime(Math.max(Date.now(), limit));
};

export const changeZone = async (phone, timeZone) => {
  phone.world.setState({ timeZone });
  if (isAndroid) await inBackground(phone, ({ reminders }) => reminders.sync());
  else phone.notifee.armAll();
};

export const switchOffUntil = async (phone, end) => {
  await phone.kill();
  phone.notifee.loseAlarms();
  jest.setSystemTime(new Date(end));
  phone.notifee.armAll();
  if (isAndroid)
    await inBackground(phone, ({ reminders }) => reminders.rearm());
};

/** The local date and time of each reminder shown, as "2027-03-08 07:30". */
export const shownTimes = (phone, routine) => {
  const { format } = new Intl.DateTimeFormat('sv-SE', {
    timeZone: phone.world.getState().timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  return phone.notifee.shown
    .filter(({ routineId }) => !routine || routineId === routine.id)
    .map(({ at }) => format(at));
};
