import fs from 'node:fs';
import path from 'node:path';
import BetterSqlite from 'better-sqlite3';

const FIXTURE = path.join(__dirname, '../fixtures/database-1.0.0.sqlite');

const MADE = '2020-06-01T00:00:00.000Z';
const DAY_MS = 86_400_000;

/** The position of an instant logged in UTC. */
function positionOf(instant) {
  const elapsed = instant - Date.UTC(1900, 0, 1);
  const second = (DAY_MS + (elapsed % DAY_MS)) / 1000;
  return Math.floor(elapsed / DAY_MS) * 2 ** 35 + second * 2 ** 17;
}

/**
 * The bytes of the journal that 1.0.0 wrote, with more rows put in as that release would.
 * Entries go five a day from 1970 on, and their notes are folded for case alone.
 */
export function version1Journal({ tags = [], entries = [], drafts = [] } = {}) {
  const db = new BetterSqlite(fs.readFileSync(FIXTURE));
  db.pragma('secure_delete = ON');
  const insert = (table, ...values) =>
    db
      .prepare(`INSERT INTO ${table} VALUES (${values.map(() => '?')})`)
      .run(values).lastInsertRowid;

  db.exec('BEGIN');
  for (const { id, name, createdAt = MADE } of tags) {
    insert('tags', id, insert('tag_names', null, name, name), createdAt);
  }
  entries.forEach(({ id, note = '', tagIds = [], updatedAt = MADE }, n) => {
    const instant = (n * DAY_MS) / 5;
    const position = positionOf(instant);
    const stamp = new Date(instant).toISOString().replace('Z', '+00:00');
    const noteId = insert(
      'notes',
      null,
      note.toLowerCase(),
      JSON.stringify(note),
    );
    insert('entries', position, id, 'calm', stamp, MADE, updatedAt, noteId);
    tagIds.forEach((tagId, ordinal) =>
      insert('entry_tags', tagId, position, 'calm', ordinal),
    );
  });
  for (const { id, ...form } of drafts) {
    insert('drafts', id, MADE, Buffer.alloc(8192), JSON.stringify(form));
  }
  db.exec('COMMIT');
  return db.serialize();
}

/** Rows that give an upgrade each kind of work: tags to merge, a draft to follow them, and notes to fold. */
export const LOOKALIKES = {
  tags: [
    { id: 'curly', name: 'mum’s' },
    { id: 'straight', name: "mum's" },
  ],
  entries: [
    { id: 'ramen', note: 'ラーメン', tagIds: ['curly'] },
    { id: 'hope', note: 'أمل', tagIds: ['curly', 'straight'] },
    { id: 'chores', note: 'haus\u00adarbeit', tagIds: ['straight'] },
    { id: 'plain', note: 'tea', tagIds: ['straight'] },
  ],
  drafts: [
    {
      id: 'unsaved',
      emotionId: 'calm',
      occurredAt: '2020-03-14T12:00:00.000+00:00',
      note: 'half a thought',
      tagIds: ['curly'],
      newTagNames: [],
    },
  ],
};
