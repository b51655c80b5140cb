import { randomUUID } from 'node:crypto';
import { createJournal } from '@/services/journal';
import { openNew, openStored, toInput } from '@/utils/entry/entryForm';
import { whenProblem } from '@/utils/entry/entryTime';
import { stampAt } from '@/utils/time/stamps';
import { openTestDatabase } from '../../support/database';

export function travelTo(zone, moment) {
  setTimeZone(zone);
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(moment));
}

/** The form's rules over a real journal, without its screen. */
export async function openForms() {
  const journal = createJournal({ db: await openTestDatabase() });

  function formOf(opening) {
    const input = edits => toInput({ ...opening.values, ...edits }, opening);
    return (
      opening && {
        ...opening,
        problem: (when = opening.values.when) =>
          whenProblem(when, opening.times),
        save: (edits?) => journal.saveEntry(input(edits)),
        keep: edits => journal.saveDraft(input(edits)),
      }
    );
  }

  return {
    journal,
    async start(date?) {
      const now = stampAt(Date.now());
      const start = { id: randomUUID(), now, emotionId: 'lonely', date };
      return formOf(openNew(start, await journal.tags()));
    },
    reopen: async id =>
      formOf(
        openStored(
          await journal.draft(id),
          await journal.entry(id),
          await journal.tags(),
        ),
      ),
  };
}
