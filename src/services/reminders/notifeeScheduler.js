import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { SECOND } from '../../constants/time';
import { sleep } from '../../utils/sleep';
import {
  CHANNEL_ID,
  fromTriggerNotification,
  toChannel,
  toNotification,
  toTrigger,
} from './notifeePayload';
import { requireRoomFor } from './ReminderScheduler';

// One tap can be reported twice, but the same id is tapped again next week.
const SAME_TAP_WINDOW = 3 * SECOND;
// Notifee re-arms its own repeat just after it reports a delivery, and that
// can overwrite anything written sooner.
const REARM_SETTLES = SECOND;

const OPEN_SETTINGS = {
  notifications: () =>
    Platform.OS === 'ios'
      ? Linking.openSettings()
      : notifee.openNotificationSettings(),
  channel: () => notifee.openNotificationSettings(CHANNEL_ID),
  exactAlarms: () => notifee.openAlarmPermissionSettings(),
  battery: () => notifee.openBatteryOptimizationSettings(),
};

/** Call it as the bundle loads: a background event has no other chance. */
export const createNotifeeScheduler = () => {
  const isAndroid = Platform.OS === 'android';
  const shownFingerprints = new Map();
  let openHandler;
  let deliveredHandler;
  let heldTap;
  let lastTap;
  let initialTap;

  const markShown = ({ id, data }) =>
    shownFingerprints.set(id, data?.fingerprint);

  const handleTap = notification => {
    markShown(notification);
    const routineId = notification.data?.routineId;
    if (typeof routineId !== 'string') return;
    if (!openHandler) {
      heldTap = notification;
      return;
    }
    const sinceLast = Math.abs(Date.now() - lastTap?.at);
    if (lastTap?.id === notification.id && sinceLast < SAME_TAP_WINDOW) return;
    lastTap = { id: notification.id, at: Date.now() };
    openHandler(routineId);
  };

  const handleEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) handleTap(detail.notification);
    if (type === EventType.DELIVERED) {
      markShown(detail.notification);
      // At once too, since Android may freeze a process that only waits.
      await deliveredHandler?.();
      await sleep(REARM_SETTLES);
      await deliveredHandler?.();
    }
  };
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  const list = async () => {
    await initialTap;
    const entries = (await notifee.getTriggerNotifications())
      .filter(({ notification, trigger }) => notification && trigger)
      .map(fromTriggerNotification);
    if (isAndroid && entries.some(({ at }) => at <= Date.now())) {
      const displayed = await notifee.getDisplayedNotifications();
      displayed
        .filter(({ notification }) => !shownFingerprints.has(notification.id))
        .forEach(({ notification }) => markShown(notification));
    }
    return entries.map(entry => ({
      ...entry,
      delivered: shownFingerprints.get(entry.id) === entry.fingerprint,
    }));
  };

  const cancel = ids => notifee.cancelTriggerNotifications(ids);

  return {
    kind: isAndroid ? 'alarm' : 'calendar',
    list,
    cancel,
    schedule: async ({ reminders, exact }) => {
      // Past its limit iOS drops reminders without an error.
      requireRoomFor(reminders, await notifee.getTriggerNotificationIds());
      await notifee.createChannel(toChannel());
      for (const reminder of reminders) {
        await notifee.createTriggerNotification(
          toNotification(reminder),
          toTrigger(reminder, exact),
        );
      }
    },
    cancelForRoutine: async routineId => {
      const own = (await list()).filter(each => each.routineId === routineId);
      await cancel(own.map(({ id }) => id));
    },
    pendingCount: async () =>
      (await notifee.getTriggerNotificationIds()).length,
    show: async reminder => {
      const notification = toNotification(reminder);
      await notifee.createChannel(toChannel());
      await notifee.displayNotification(notification);
      markShown(notification);
    },
    readStatus: async () => {
      const [settings, channelMuted, batteryRestricted] = await Promise.all([
        notifee.getNotificationSettings(),
        notifee.isChannelBlocked(CHANNEL_ID),
        notifee.isBatteryOptimizationEnabled(),
      ]);
      return {
        allowed: settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED,
        exactAlarms:
          settings.android.alarm !== AndroidNotificationSetting.DISABLED,
        channelMuted,
        batteryRestricted,
      };
    },
    requestPermission: () =>
      notifee.requestPermission({ badge: false, carPlay: false }),
    openSettings: topic => OPEN_SETTINGS[topic](),
    onOpen: handler => {
      openHandler = handler;
      if (heldTap) handleTap(heldTap);
      heldTap = undefined;
      // Asked only once, since Android would answer with the same tap again.
      initialTap ??= notifee.getInitialNotification().then(
        initial => initial && handleTap(initial.notification),
        () => {},
      );
      return () => {
        openHandler = undefined;
      };
    },
    onDelivered: handler => {
      deliveredHandler = handler;
    },
  };
};
