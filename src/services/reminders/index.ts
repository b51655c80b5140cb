import { Mutex } from 'async-mutex';
import { v4 as uuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import {
  DEFAULT_REMINDER_TIME,
  EVERY_WEEKDAY,
  REMINDER_LIMIT,
} from '@/constants/reminders';
import type { Reminder } from '@/types/reminders';
import { createScheduler, type SchedulerNeeds } from './scheduler';
import type { ReminderHost, Reminders, ScheduleState } from './types';

export type { ReminderHost, Reminders } from './types';

interface Needs extends SchedulerNeeds {
  reminderHost: ReminderHost;
}

/** The user's reminders, which are kept with the settings. */
export function createReminders(needs: Needs): Reminders {
  const { reminderHost: host, settings } = needs;
  const notifications = host.kind === 'notifications' ? host : null;
  const schedule = createStore<ScheduleState>(() => ({
    status: 'unknown',
    next: null,
  }));
  const scheduler =
    notifications && createScheduler(notifications, schedule, needs);
  const editing = new Mutex();

  async function replan(): Promise<void> {
    await scheduler?.replan();
  }

  function edit(change: (stored: Reminder[]) => Reminder[]): Promise<void> {
    return editing.runExclusive(async () => {
      const { reminders } = await settings.read();
      await settings.update({ reminders: change(reminders) });
    });
  }

  return {
    host,
    schedule,
    replan,
    start: () => scheduler?.start(),

    async add() {
      const added = {
        id: uuid(),
        time: DEFAULT_REMINDER_TIME,
        weekdays: EVERY_WEEKDAY,
      };
      await edit(stored => [...stored, added].slice(0, REMINDER_LIMIT));
      await notifications?.askPermission();
      await replan();
    },

    async change(id, changes) {
      await edit(stored =>
        stored.map(one => (one.id === id ? { ...one, ...changes } : one)),
      );
      await replan();
    },

    async remove(id) {
      await edit(stored => stored.filter(one => one.id !== id));
      await replan();
    },
  };
}
