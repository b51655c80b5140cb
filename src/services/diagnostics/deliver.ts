const SECOND = 1000;
const HOUR = 3600 * SECOND;
const TIMEOUT = 30 * SECOND;
const FIRST_BACKOFF = 2 * SECOND;
const RETRYABLE = [429, 502, 503, 504];

export interface Delivery {
  url: string;
  headers: Record<string, string>;
  body: string;
  signal: AbortSignal;
}

/** Calls `then` after the delay or on an abort. The result calls it early. */
function afterOrAborted(
  delay: number,
  signal: AbortSignal,
  then: () => void,
): () => void {
  const finish = (): void => {
    clearTimeout(timer);
    signal.removeEventListener('abort', finish);
    then();
  };
  const timer = setTimeout(finish, delay);
  signal.addEventListener('abort', finish);
  return finish;
}

/** Null if no answer came. */
async function post({
  url,
  headers,
  body,
  signal,
}: Delivery): Promise<Response | null> {
  const request = new AbortController();
  const end = afterOrAborted(TIMEOUT, signal, () => request.abort());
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
    end();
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
export async function deliver(delivery: Delivery): Promise<void> {
  const { signal } = delivery;
  for (let tries = 0; !signal.aborted; tries += 1) {
    const response = await post(delivery);
    if (signal.aborted || (response && !RETRYABLE.includes(response.status))) {
      return;
    }
    const backoff = Math.min(FIRST_BACKOFF * 2 ** tries, HOUR);
    const jittered = (backoff * (1 + Math.random())) / 2;
    const wait = Math.max(jittered, requestedWait(response));
    await new Promise<void>(resolve => afterOrAborted(wait, signal, resolve));
  }
}
