import { createStoreBilling } from './billing/storeBilling';
import { createPhoneDevice } from './device/phoneDevice';
import { createPhoneDiagnostics } from './diagnostics/phoneDiagnostics';
import { openDisks } from './disks';
import { createNotifeeScheduler } from './reminders/notifeeScheduler';
import { createCastSpeaker } from './speaker/castSpeaker';

export const createPhoneServices = () => {
  const device = createPhoneDevice();
  return {
    device,
    disks: openDisks(),
    scheduler: createNotifeeScheduler(),
    speaker: createCastSpeaker({ device }),
    billing: createStoreBilling(),
    reporter: createPhoneDiagnostics(),
  };
};
