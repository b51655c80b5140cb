export const REMINDER_LIMIT = 5;

export const DEFAULT_REMINDER_TIME = '20:00';

export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

/** All that a reminder says. */
export const REMINDER_TEXT = 'How are you feeling?';
