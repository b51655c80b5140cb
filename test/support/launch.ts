import { createJournal } from '@/services/journal';
import { createSettings } from '@/services/settings';
import { createStorage } from '@/services/storage';
import { createTestDatabaseHost } from '../adapters/databaseHost';

/** Storage and the services straight above it, as at launch, but not yet started. */
export function launchOn(host) {
  const storage = createStorage({ databaseHost: host });
  const failures = [];
  storage.onFailure(code => failures.push(code));
  return {
    host,
    storage,
    failures,
    journal: createJournal(storage),
    settings: createSettings(storage),
    status: () => storage.state.getState().status,
  };
}

export async function launch(folder, hook = null) {
  const app = launchOn(createTestDatabaseHost(folder));
  app.host.intercept(hook);
  await app.storage.start();
  return app;
}

export const checkIn = (id, changes = {}) => ({
  id,
  emotionId: 'lonely',
  occurredAt: '2024-03-14T09:30:00.000+01:00',
  note: `The note of ${id}`,
  tagIds: [],
  newTagNames: [],
  ...changes,
});
