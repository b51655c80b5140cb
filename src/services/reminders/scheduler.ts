import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';
import type { Journal } from '@/services/journal/types';
import type { SettingsService } from '@/services/settings';
import type { Storage } from '@/services/storage';
import type { AppActivity } from '@/types/device';
import type { Stamp } from '@/types/time';
import { planReminders } from '@/utils/reminders/plan';
import { shiftDay } from '@/utils/time/calendar';
import {
  offsetReader,
  stampAt,
  stampFromWall,
  today,
} from '@/utils/time/stamps';
import type { Notifications, ScheduleState } from './types';

/** Long enough for a launch or a Save to have been drawn. */
const PLAN_AFTER_MS = 1000;

export interface SchedulerNeeds {
  appActivity: AppActivity;
  journal: Pick<Journal, 'day' | 'subscribe'>;
  settings: SettingsService;
  storage: Pick<Storage, 'onOpen' | 'state'>;
}

export interface Scheduler {
  start(): void;
  replan(): Promise<void>;
}

/** Keeps the system's pending notifications equal to the plan. */
export function createScheduler(
  notifications: Notifications,
  state: StoreApi<ScheduleState>,
  { appActivity, journal, settings, storage }: SchedulerNeeds,
): Scheduler {
  const planning = new Mutex();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let shouldClearShown = false;

  async function currentPlan(): Promise<Stamp[]> {
    const { reminders } = await settings.read();
    if (reminders.length === 0) {
      return [];
    }
    const days = await Promise.all(
      [-1, 0, 1].map(shift => journal.day(shiftDay(today(), shift))),
    );
    const offsetAt = offsetReader();
    return planReminders({
      reminders,
      entries: days.flat(),
      now: stampAt(Date.now()),
      zone: (date, time) => stampFromWall(date, time, undefined, offsetAt),
    });
  }

  async function applyPlan(): Promise<ScheduleState> {
    if (shouldClearShown) {
      shouldClearShown = false;
      await notifications.clearShown();
    }
    const plan = await currentPlan();
    // Tried without the permission too, which can be given while the app is closed.
    const [{ status }] = await Promise.allSettled([
      notifications.setPending(plan),
    ]);
    if (!(await notifications.isAllowed())) {
      return { status: 'blocked', next: null };
    }
    return status === 'fulfilled'
      ? { status: 'scheduled', next: plan[0] ?? null }
      : { status: 'failed', next: null };
  }

  async function replan(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    if (storage.state.getState().status === 'open') {
      await planning
        .runExclusive(applyPlan)
        .then(state.setState, () =>
          state.setState({ status: 'failed', next: null }),
        );
    }
  }

  function replanSoon(): void {
    timer ??= setTimeout(replan, PLAN_AFTER_MS);
  }

  return {
    replan,
    start() {
      storage.onOpen(replanSoon);
      journal.subscribe(change => {
        if (change !== 'draft') {
          shouldClearShown ||= change === 'entry-added' || change === 'erased';
          replanSoon();
        }
      });
      settings.subscribe(changes => {
        if (changes.reminders) {
          shouldClearShown = true;
          replanSoon();
        }
      });
      appActivity.subscribe(presence => {
        if (presence === 'active') {
          replanSoon();
        } else if (timer) {
          // Timers stop in the background.
          void replan();
        }
      });
    },
  };
}
