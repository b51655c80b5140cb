import pRetry from 'p-retry';

const SECOND = 1000;
const HOUR = 3600 * SECOND;
const TIMEOUT = 30 * SECOND;
const RETRYABLE = [429, 502, 503, 504];

export interface Delivery {
  url: string;
  headers: Record<string, string>;
  body: string;
  signal: AbortSignal;
}

/** A request that is worth making again, after at least `wait` milliseconds. */
class NotDelivered extends Error {
  constructor(readonly wait: number) {
    super('The collector did not take the report.');
  }
}

/** Null if no answer came. */
async function post({
  url,
  headers,
  body,
  signal,
}: Delivery): Promise<Response | null> {
  const request = new AbortController();
  const abort = (): void => request.abort();
  const timer = setTimeout(abort, TIMEOUT);
  signal.addEventListener('abort', abort);
  try {
    return await fetch(url, {
      method: 'POST',
      headers: {
        ...headers,
        'Content-Type': 'application/json',
        // Left alone, this header gives away the device's locale.
        'Accept-Language': '*',
      },
      body,
      credentials: 'omit',
      referrerPolicy: 'no-referrer',
      redirect: 'manual',
      signal: request.signal,
    });
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abort);
    // The answer's body is never read.
    abort();
  }
}

/** `Retry-After` is a number of seconds or a date. */
function requestedWait(response: Response | null): number {
  const value = response?.headers.get('Retry-After') ?? '';
  const wait = /^\d+$/.test(value)
    ? Number(value) * SECOND
    : Date.parse(value) - Date.now();
  // A timer set beyond 2^31 ms would fire at once.
  return Math.min(wait || 0, 2 ** 31 - 1);
}

/**
 * Posts until the collector takes the body or refuses it for good, as OTLP/HTTP
 * lays down, or until `signal` aborts. It never rejects.
 */
export function deliver(delivery: Delivery): Promise<void> {
  // p-retry's own `signal` needs methods that React Native's AbortSignal lacks.
  const { signal } = delivery;
  async function attempt(): Promise<void> {
    const response = signal.aborted ? null : await post(delivery);
    if (!signal.aborted && (!response || RETRYABLE.includes(response.status))) {
      throw new NotDelivered(requestedWait(response));
    }
  }
  return pRetry(attempt, {
    retries: Infinity,
    minTimeout: SECOND,
    maxTimeout: HOUR,
    randomize: true,
    async onFailedAttempt({ error }) {
      if (error instanceof NotDelivered && error.wait > 0) {
        await new Promise<void>(resolve => setTimeout(resolve, error.wait));
      }
    },
  });
}
