import type { ReminderHost } from '@/services/reminders';
import { stampAt } from '@/utils/time/stamps';
import { download } from './download.web';
import { NEW_ENTRY_URL } from './wheelLinks.web';

/** Only iOS has this. There a link opens Safari, which keeps a journal of its own. */
function isInstalledOnIos(): boolean {
  return (navigator as { standalone?: boolean }).standalone === true;
}

export const reminderHost: ReminderHost = {
  kind: 'calendar',
  async add(reminders) {
    const { writeCalendarFile } =
      await import('@/utils/reminders/calendarFile');
    const text = writeCalendarFile(
      reminders,
      stampAt(Date.now()),
      isInstalledOnIos() ? null : NEW_ENTRY_URL,
    );
    download(
      new Blob([text], { type: 'text/calendar' }),
      'huefelt-reminders.ics',
    );
  },
};
