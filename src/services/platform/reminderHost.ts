import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidCategory,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import { REMINDER_TEXT } from '@/constants/reminders';
import type { ReminderHost } from '@/services/reminders';
import type { Stamp } from '@/types/time';

const CHANNEL = { id: 'reminders', name: 'Reminders' };

/**
 * The notifications that this process has scheduled. Stopping an app by force
 * takes away its Android alarms, yet the library goes on listing them.
 */
const scheduledHere = new Set<Stamp>();

/** A notification's id is its moment, so one that has moved is another one. */
async function schedule(moment: Stamp): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id: moment,
      title: REMINDER_TEXT,
      android: {
        channelId: CHANNEL.id,
        category: AndroidCategory.REMINDER,
        smallIcon: 'ic_notification',
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.parse(moment),
      // The default is an exact alarm, which needs a permission of its own.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
  scheduledHere.add(moment);
}

export const reminderHost: ReminderHost = {
  kind: 'notifications',

  async isAllowed() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return (
      authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
      !(await notifee.isChannelBlocked(CHANNEL.id))
    );
  },

  async askPermission() {
    await notifee.requestPermission({ badge: false, carPlay: false });
  },

  openSystemSettings: () =>
    Platform.OS === 'android'
      ? notifee.openNotificationSettings()
      : Linking.openSettings(),

  async setPending(moments) {
    const pending = await notifee.getTriggerNotificationIds();
    const unwanted = pending.filter(id => !moments.includes(id));
    if (unwanted.length > 0) {
      await notifee.cancelTriggerNotifications(unwanted);
    }
    const missing = moments.filter(
      moment => !pending.includes(moment) || !scheduledHere.has(moment),
    );
    if (missing.length > 0) {
      await notifee.createChannel(CHANNEL);
    }
    for (const moment of missing) {
      // The library refuses a moment that has passed since it was planned.
      if (Date.parse(moment) > Date.now()) {
        await schedule(moment);
      }
    }
  },

  clearShown: () => notifee.cancelDisplayedNotifications(),
};
