import {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { PALETTE } from '../../constants/palette';
import { t } from '../../localization/i18n';

export const CHANNEL_ID = 'routines';

const HTML_ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

// On Android, Notifee reads titles and bodies as HTML.
const asTyped = text =>
  Platform.OS === 'android'
    ? text
        .replace(/[&<>]/g, character => HTML_ESCAPES[character])
        .replace(/\r\n?|\n/g, '<br>')
        .replace(/ (?= )/g, '&nbsp;')
    : text;

export const toChannel = () => ({
  id: CHANNEL_ID,
  name: t('notifications.channel'),
  // Anything lower shows no banner, so it would be missed with the app open.
  importance: AndroidImportance.HIGH,
  sound: 'default',
  vibrationPattern: [1, 120],
});

export const toNotification = reminder => {
  const { id, routineId, title, message, asksToOpen, fingerprint } = reminder;
  const body = asTyped(
    asksToOpen ? `${t('notifications.openToContinue')}\n${message}` : message,
  );
  return {
    id,
    title: asTyped(title),
    body,
    data: routineId ? { routineId, fingerprint } : {},
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_reminder',
      color: PALETTE.light.accent,
      sound: 'default',
      style: { type: AndroidStyle.BIGTEXT, text: body },
      // Without it a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: {
      sound: 'default',
      foregroundPresentationOptions: { banner: true, list: true, sound: true },
    },
  };
};

export const toTrigger = ({ at, weekly }, exact) => ({
  type: TriggerType.TIMESTAMP,
  timestamp: at,
  ...(weekly && { repeatFrequency: RepeatFrequency.WEEKLY }),
  // The default, WorkManager, is late. An exact type without its permission
  // is accepted and sets no alarm.
  alarmManager: {
    type: exact
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  },
});

export const fromTriggerNotification = ({ notification, trigger }) => ({
  id: notification.id,
  routineId: notification.data?.routineId,
  fingerprint: notification.data?.fingerprint,
  at: trigger.timestamp,
  exact:
    trigger.alarmManager?.type === AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
});
