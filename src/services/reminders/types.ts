import type { StoreApi } from 'zustand/vanilla';
import type { Reminder } from '@/types/reminders';
import type { Stamp } from '@/types/time';

/** A phone's local notifications. */
export interface Notifications {
  kind: 'notifications';
  isAllowed(): Promise<boolean>;
  /** Shows the system's prompt, unless it has been answered. */
  askPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Makes the pending notifications exactly one at each of these moments. */
  setPending(moments: Stamp[]): Promise<void>;
  clearShown(): Promise<void>;
}

/** The user's own calendar, since a closed browser cannot ring. */
export interface Calendar {
  kind: 'calendar';
  add(reminders: Reminder[]): Promise<void>;
}

/** What does the reminding on a platform. */
export type ReminderHost = Notifications | Calendar;

export interface ScheduleState {
  /** `blocked` is a permission that was refused or taken away. */
  status: 'unknown' | 'scheduled' | 'blocked' | 'failed';
  next: Stamp | null;
}

export interface Reminders {
  host: ReminderHost;
  schedule: StoreApi<ScheduleState>;
  start(): void;
  /** Adds one for every day, and asks for the permission. */
  add(): Promise<void>;
  change(id: string, changes: Partial<Omit<Reminder, 'id'>>): Promise<void>;
  remove(id: string): Promise<void>;
  /** Plans again at once. It never rejects: `schedule` tells of a failure. */
  replan(): Promise<void>;
}
