import { audioFiles } from '../fakes/files';
import { saveRoutines } from './examples';
import { createPhone, nativeListenerCount, wait } from './phone';

/** A launched phone with Kitchen chosen, and ways to play and look. */
export const phoneWithSpeaker = async (...drafts) => {
  const phone = createPhone({ plus: true });
  await phone.launch();
  const routines = await saveRoutines(
    phone,
    ...(drafts.length ? drafts : [{}]),
  );
  await phone.pick(phone.kitchen);
  const resting = {
    timers: jest.getTimerCount(),
    listeners: nativeListenerCount(),
  };

  return Object.assign(phone, {
    routines,
    session: ({ id } = routines[0]) =>
      phone.stores.playback.getState().sessions[id],
    play: async (ms = 9000, { id } = routines[0]) => {
      phone.stores.playback.play(id);
      await wait(ms);
    },
    leftovers: () => ({
      files: audioFiles().length,
      server: phone.server.isRunning(),
      session: phone.cast.hasSession(),
      search: phone.cast.isSearching,
      timers: jest.getTimerCount() - resting.timers,
      listeners: nativeListenerCount() - resting.listeners,
    }),
  });
};

export const NOTHING_LEFT = {
  files: 0,
  server: false,
  session: false,
  search: false,
  timers: 0,
  listeners: 0,
};
