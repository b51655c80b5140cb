import {
  createServices,
  type Adapters,
  type Services,
} from '@/services/createServices';
import { today } from '@/utils/time/stamps';
import { sampleJournal } from './sample';

const PREFIX = 'demo-';

/** Whatever these store is under names that the real app never reads. */
function setApart(adapters: Adapters): Adapters {
  const { databaseHost: host, secureStore, diagnosticsHost } = adapters;
  let report: string | null = null;
  return {
    ...adapters,
    databaseHost: {
      claim: host.claim,
      list: async () =>
        (await host.list()).map(name => name.slice(PREFIX.length)),
      mark: name => host.mark(PREFIX + name),
      remove: name => host.remove(PREFIX + name),
      open: name => host.open(PREFIX + name),
      share: label => host.share({ ...label, name: PREFIX + label.name }),
    },
    secureStore: {
      get: key => secureStore.get(PREFIX + key),
      set: (key, value) => secureStore.set(PREFIX + key, value),
      remove: key => secureStore.remove(PREFIX + key),
    },
    diagnosticsHost: {
      ...diagnosticsHost,
      store: {
        read: () => report,
        write(text) {
          report = text;
        },
      },
    },
  };
}

async function fillIfEmpty({ journal }: Services): Promise<void> {
  if ((await journal.overview()).entryCount === 0) {
    const { entries, tags } = sampleJournal({
      entries: 1800,
      perDay: 2,
      seed: 7,
      lastDate: today(),
    });
    const now = new Date().toISOString();
    await journal.merge({
      entries: entries.filter(({ updatedAt }) => updatedAt <= now),
      tags,
    });
  }
}

/**
 * Starts the services on a sample journal. Where there is a real one it starts
 * nothing and resolves to null, since the two would share a passkey and a
 * backup folder.
 */
export async function startDemo(
  adapters: Adapters,
  onWait: () => void,
): Promise<Services | null> {
  const { claim, list } = adapters.databaseHost;
  const names = (await claim(onWait)) ? await list() : [];
  if (names.some(name => !name.startsWith(PREFIX))) {
    return null;
  }
  const services = createServices(setApart(adapters));
  services.storage.onOpen(() => fillIfEmpty(services));
  return services;
}
