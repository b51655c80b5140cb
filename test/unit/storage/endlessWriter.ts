import { writeSync } from 'node:fs';
import { checkIn, launch } from '../../support/launch';

// Writes to the journal in a folder until it is killed. It prints a line as it
// starts, and after each write a line of the ids that the write confirmed.
const [folder, run] = process.argv.slice(2);
const confirm = ids => writeSync(1, `${ids.join(' ')}\n`);
const noteOf = id => `${id} `.repeat(200);

async function writeForever() {
  confirm([]);
  const { journal } = await launch(folder);
  for (let step = 0; ; step++) {
    const id = `saved-${run}-${step}`;
    const { entry } = await journal.save(
      checkIn(id, { note: noteOf(id), newTagNames: [`tag ${step}`] }),
    );
    confirm([id]);

    await journal.save({ ...entry, emotionId: 'calm', newTagNames: [] });
    confirm([id]);

    const ids = [0, 1, 2, 3, 4].map(n => `imported-${run}-${step}-${n}`);
    await journal.merge({
      entries: ids.map(each => ({
        ...entry,
        id: each,
        note: noteOf(each),
        tagIds: [],
      })),
      tags: [],
    });
    confirm(ids);
  }
}

void writeForever();
