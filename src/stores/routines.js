import uuid from 'react-native-uuid';
import { createStore } from 'zustand/vanilla';
import { REMINDER_CAP, ROUTINE_LIMIT } from '../constants/limits';
import { slotsInUse } from '../rules/cap';
import { canAdd, hasFreeRoutine, isLocked } from '../rules/freeLimit';
import { trimText } from '../rules/text';
import { draftError } from '../rules/validation';
import { Failure } from '../utils/Failure';

const editableFields = draft => {
  const error = draftError(draft);
  if (error) throw new Failure(error);
  return {
    title: trimText(draft.title),
    message: trimText(draft.message),
    hour: draft.hour,
    minute: draft.minute,
    weekdays: [...draft.weekdays].sort(),
    voiceLang: draft.voiceLang,
    rate: draft.rate,
  };
};

/** Every action either stores its whole change or throws a Failure. */
export const createRoutinesStore = ({ storage, entitlement, device }) => {
  const records = storage.routines;
  const store = createStore(() => ({
    routines: records.read(),
    damage: records.unreportedDamage(),
  }));
  const all = () => store.getState().routines;
  const plusActive = () => entitlement.getState().plusActive;

  const requireRoom = next => {
    const now = device.now();
    const total = slotsInUse(next, now);
    if (total <= REMINDER_CAP || total <= slotsInUse(all(), now)) return;
    const current = new Set(all());
    const untouched = next.filter(routine => current.has(routine));
    const taken = slotsInUse(untouched, now);
    throw new Failure('reminderCap', {
      free: Math.max(0, REMINDER_CAP - taken),
      needed: total - taken,
    });
  };

  const commit = next => {
    requireRoom(next);
    records.write(next);
    store.setState({ routines: next });
  };

  const find = id => all().find(routine => routine.id === id);

  const requireRoutine = id => {
    const routine = find(id);
    if (!routine) throw new Failure('routineGone');
    return routine;
  };

  const requireUnlocked = id => {
    const routine = requireRoutine(id);
    if (isLocked(routine, plusActive())) throw new Failure('plusRequired');
    return routine;
  };

  const patch = (routines, changes) => {
    const updatedAt = device.now().toISOString();
    const changed = new Set(routines);
    commit(
      all().map(each =>
        changed.has(each) ? { ...each, ...changes, updatedAt } : each,
      ),
    );
  };

  /** Saves all of the drafts or none, and returns the new routines. */
  const create = (drafts, { paused = false } = {}) => {
    if (!canAdd(all(), plusActive(), drafts.length)) {
      throw new Failure('plusRequired');
    }
    if (all().length + drafts.length > ROUTINE_LIMIT) {
      throw new Failure('routineLimit', { limit: ROUTINE_LIMIT });
    }
    const createdAt = device.now().toISOString();
    const freeIsTaken = hasFreeRoutine(all());
    const created = drafts.map((draft, index) => ({
      id: uuid.v4(),
      ...editableFields(draft),
      status: paused ? 'paused' : 'active',
      templateId: draft.templateId ?? null,
      isFree: index === 0 && !freeIsTaken,
      createdAt,
      updatedAt: createdAt,
    }));
    commit([...all(), ...created]);
    return created;
  };

  const update = (id, draft, { paused = false } = {}) =>
    patch([requireUnlocked(id)], {
      ...editableFields(draft),
      ...(paused && { status: 'paused' }),
    });

  return {
    ...store,
    find,
    create,
    update,
    pause: id => patch([requireUnlocked(id)], { status: 'paused' }),
    resume: id => patch([requireUnlocked(id)], { status: 'active' }),
    remove: id => commit(all().filter(routine => routine.id !== id)),
    makeFree: id => {
      if (hasFreeRoutine(all())) throw new Failure('plusRequired');
      patch([requireRoutine(id)], { isFree: true });
    },
    dismissDamage: () => {
      records.markDamageReported();
      store.setState({ damage: [] });
    },
  };
};
