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

  const context = async () => ({
    now: stampAt(Date.now()),
    tags: await journal.tags(),
  });

  function formOf(initial) {
    const input = edits => toInput({ ...initial.values, ...edits }, initial);
    return (
      initial && {
        ...initial,
        problem: (when = initial.values.when) =>
          whenProblem(when, initial.times),
        save: async (edits?) => (await journal.save(input(edits))).entry,
        keep: edits => journal.saveDraft(input(edits)),
      }
    );
  }

  return {
    journal,
    async start(date?, word?) {
      const start = { id: randomUUID(), emotionId: 'lonely', date, word };
      return formOf(openNew(start, await context()));
    },
    reopen: async id =>
      formOf(
        openStored(
          await journal.draft(id),
          await journal.entry(id),
          await context(),
        ),
      ),
  };
}
