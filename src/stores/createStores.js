import { openStorage } from '../storage/openStorage';
import { createAnnouncementVolume } from './announcementVolume';
import { createDetour } from './detour';
import { createDiagnosticsStore } from './diagnostics';
import { createDrafts } from './drafts';
import { createEntitlementStore } from './entitlement';
import { createLapseStore } from './lapse';
import { createPhoneStore } from './phone';
import { createPlansStore } from './plans';
import { createPlaybackStore } from './playback';
import { createPlayedStore } from './played';
import { createRemindersStore } from './reminders';
import { createRoutinesStore } from './routines';
import { createSettingsStore } from './settings';
import { createSpeakerPicker } from './speakerPicker';
import { createSpeakersStore } from './speakers';
import { createToastStore } from './toast';
import { createVoicesStore } from './voices';

// Each is given the services and every store above it.
const STORES = {
  settings: createSettingsStore,
  diagnostics: createDiagnosticsStore,
  phone: createPhoneStore,
  toast: createToastStore,
  detour: createDetour,
  drafts: createDrafts,
  entitlement: createEntitlementStore,
  plans: createPlansStore,
  routines: createRoutinesStore,
  lapse: createLapseStore,
  reminders: createRemindersStore,
  speakers: createSpeakersStore,
  voices: createVoicesStore,
  volume: createAnnouncementVolume,
  played: createPlayedStore,
  playback: createPlaybackStore,
  speakerPicker: createSpeakerPicker,
};

/**
 * Creating the stores is safe with no screen: nothing asks the store, the
 * network or the parent until `start`, which the app calls when it opens.
 */
export const createStores = ({ disks, ...services }) => {
  const storage = openStorage(disks);
  const stores = {};
  for (const [name, create] of Object.entries(STORES)) {
    stores[name] = create({ ...services, storage, ...stores });
  }

  const start = () => {
    const stops = Object.values(stores).map(store => store.start?.());
    return () => stops.forEach(stop => stop?.());
  };
  return { ...stores, isNewerFormat: storage.isNewer, start };
};
