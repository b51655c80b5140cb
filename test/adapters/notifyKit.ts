import { DeviceEventEmitter, Platform } from 'react-native';

const IS_ANDROID = Platform.OS === 'android';
const EVENT = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT = `${EVENT}-background`;
const [PRESS, DELIVERED] = [1, 3];
const TRIGGERS_ONLY = 2;
const INEXACT_ALARMS = [0, 1];

/** A phone's notifications, under react-native-notify-kit's native module. */
export function createNotificationSystem() {
  const pending = new Map();
  const channels = new Set();
  let tapped = null;

  const settings = async () => ({
    authorizationStatus: {
      granted: 1,
      denied: 0,
      unasked: IS_ANDROID ? 0 : -1,
    }[system.permission],
  });
  const cancel = async ids => ids.forEach(id => pending.delete(id));

  async function send(type, notification, { inFront }) {
    const event = { type, detail: { notification } };
    if (IS_ANDROID && !inFront) {
      await system.headlessTasks[EVENT]?.()(event);
    } else {
      DeviceEventEmitter.emit(inFront ? EVENT : IOS_BACKGROUND_EVENT, event);
    }
  }

  const module = {
    addListener() {},
    removeListeners() {},
    getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
    getNotificationSettings: settings,
    getTriggerNotificationIds: async () => [...pending.keys()],
    async requestPermission() {
      if (system.permission === 'unasked') {
        system.permission = system.answer;
      }
      return settings();
    },
    async createTriggerNotification(notification, trigger) {
      if (system.failure) {
        throw system.failure;
      }
      if (!IS_ANDROID && system.permission !== 'granted') {
        throw new Error('Source is not authorized');
      }
      if (IS_ANDROID && !INEXACT_ALARMS.includes(trigger.alarmManager.type)) {
        throw new Error('SCHEDULE_EXACT_ALARM is not held');
      }
      pending.set(notification.id, { notification, trigger, isArmed: true });
      if (pending.size > (IS_ANDROID ? 50 : 64)) {
        throw new Error('Too many pending notifications');
      }
    },
    async cancelDisplayedNotifications() {
      system.shown = [];
    },
    async getInitialNotification() {
      const initial = tapped && { notification: tapped };
      tapped = null;
      return initial;
    },
    ...(IS_ANDROID
      ? {
          createChannel: async ({ id }) => channels.add(id),
          isChannelBlocked: async id => channels.has(id) && system.isChannelOff,
          openNotificationSettings: async () => system.openSettings(),
          cancelAllNotificationsWithIds: (ids, type) =>
            cancel(type === TRIGGERS_ONLY ? ids : []),
        }
      : { cancelTriggerNotificationsWithIds: cancel }),
  };

  const system = {
    module,
    permission: 'unasked',
    /** What the user says to the prompt. */
    answer: 'granted',
    isChannelOff: false,
    failure: null,
    shown: [],
    headlessTasks: {},
    openSettings: jest.fn(async () => {}),

    /** When the armed notifications will come, as UTC. */
    due: () =>
      [...pending.values()]
        .filter(({ isArmed }) => isArmed)
        .map(({ trigger }) => new Date(trigger.timestamp).toISOString())
        .sort(),

    /** Shows those whose time has come. */
    async deliver() {
      for (const [id, { notification, trigger, isArmed }] of pending) {
        if (isArmed && trigger.timestamp <= Date.now()) {
          pending.delete(id);
          if (!IS_ANDROID || channels.has(notification.android.channelId)) {
            system.shown.push(notification);
            await send(DELIVERED, notification, { inFront: false });
          }
        }
      }
    },

    tap({ inFront = false } = {}) {
      tapped = system.shown.pop();
      return send(PRESS, tapped, { inFront });
    },

    endProcess() {
      system.headlessTasks = {};
      DeviceEventEmitter.removeAllListeners(EVENT);
      DeviceEventEmitter.removeAllListeners(IOS_BACKGROUND_EVENT);
    },

    /** Android drops the alarms, while the library's own list keeps them. */
    forceStop() {
      pending.forEach(one => (one.isArmed = !IS_ANDROID));
    },
  };
  return system;
}
