import { createStore } from 'zustand/vanilla';
import { DAY } from '../constants/time';

/** When each routine was last announced. Only today's are ever shown. */
export const createPlayedStore = ({ storage, device }) => {
  const keep = (times, isKept) =>
    Object.fromEntries(Object.entries(times).filter(([, at]) => isKept(at)));
  const record = storage.record('played', stored =>
    keep(stored ?? {}, Number.isFinite),
  );
  const store = createStore(() => ({ playedAt: record.read() }));

  return {
    ...store,
    mark: routineId => {
      const { now } = device.clock();
      const recent = keep(store.getState().playedAt, at => now - at < 2 * DAY);
      const playedAt = { ...recent, [routineId]: now };
      record.tryWrite(playedAt);
      store.setState({ playedAt });
    },
  };
};
