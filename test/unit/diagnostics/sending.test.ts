import { collectorAt } from '@/services/diagnostics/collector';
import { recordsOf } from '../../support/reports';
import {
  crashedDevice,
  createDevice,
  DAY,
  errorAt,
  launch,
  neverAnswer,
  NOON,
  settle,
  fakeClockAndFetch,
} from './support';

const fetch = fakeClockAndFetch();

const sentRecords = () =>
  fetch.mock.calls.map(([, { body }]) => recordsOf(body));

function answerOnce(status, headers = {}) {
  fetch.mockResolvedValueOnce(new Response('', { status, headers }));
}

test('a crash goes at the next launch, once, and a later repeat as a count of its own', async () => {
  const device = createDevice('https://collector.test');
  const first = launch(device);
  first.host.raise('render', errorAt([1]));
  first.host.raise('render', errorAt([1]));
  await first.open();
  expect(fetch).not.toHaveBeenCalled();

  const second = launch(device);
  await second.open();
  second.host.raise('render', errorAt([1]));
  second.setPresence('active');
  expect(fetch).toHaveBeenCalledTimes(1);

  await launch(device).open();
  await launch(device).open();
  expect(sentRecords()).toMatchObject([
    [{ name: 'crash', count: '2 to 5' }],
    [{ name: 'crash', count: '1' }],
  ]);
});

test('a week’s counts go once it is over, once, and stay on view', async () => {
  const device = createDevice('https://collector.test');
  const app = launch(device);
  await app.open();
  app.diagnostics.record({ name: 'search_run', by: 'keyword' });
  await settle(DAY);
  app.setPresence('active');
  expect(fetch).not.toHaveBeenCalled();
  const shown = await app.report();

  await settle(DAY);
  app.changeJournal('entry-deleted');
  app.setPresence('active');
  app.setPresence('active');
  await settle();
  const next = launch(device);
  await next.open();
  expect(fetch.mock.calls.map(([, { body }]) => body)).toEqual([shown]);
  expect(await next.records('search_run')).toHaveLength(1);
});

test('posts JSON to /v1/logs with no credentials, referrer or locale', async () => {
  await launch(crashedDevice('https://collector.test/otlp/')).open();
  expect(fetch).toHaveBeenCalledWith(
    'https://collector.test/otlp/v1/logs',
    expect.objectContaining({
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Accept-Language': '*' },
      credentials: 'omit',
      referrerPolicy: 'no-referrer',
    }),
  );
});

test.each([
  ...[429, 502, 503, 504].map(status => [status, 2]),
  ...[200, 307, 400, 401, 404, 408, 413, 500, 501].map(status => [status, 1]),
])('an answer of %i leads to %i requests in all', async (status, requests) => {
  const device = crashedDevice();
  answerOnce(status);
  await launch(device).open();
  await settle(DAY / 4);
  await launch(device).open();
  expect(fetch).toHaveBeenCalledTimes(requests);
});

test('backs off from a failed connection, and takes the batch up again at the next launch', async () => {
  const times = [];
  fetch.mockImplementation(async () => {
    times.push(Date.now());
    throw new TypeError('Network request failed');
  });
  const device = crashedDevice();
  await launch(device).open();
  await settle(DAY / 4);
  const waits = times.slice(1).map((time, index) => time - times[index]);
  expect(waits.length).toBeGreaterThan(12);
  waits.forEach((wait, tries) => {
    const longest = Math.min(2000 * 2 ** tries, 3_600_000);
    expect(wait).toBeGreaterThanOrEqual(longest / 2);
    expect(wait).toBeLessThanOrEqual(longest);
  });

  const { body } = fetch.mock.calls[0][1];
  fetch.mockClear();
  await launch(device).open();
  expect(fetch.mock.calls[0][1].body).toBe(body);
});

test('gives up on a request that gets no answer, and tries again', async () => {
  fetch.mockImplementationOnce(neverAnswer);
  await launch(crashedDevice()).open();
  await settle(32_000);
  expect(fetch).toHaveBeenCalledTimes(2);
});

test.each([
  ['120', 120_000],
  [new Date(NOON + 300_000).toUTCString(), 300_000],
  ['99999999999', 2 ** 31 - 1],
])('waits at least as long as Retry-After: %s asks', async (value, wait) => {
  answerOnce(429, { 'Retry-After': value });
  const app = launch(crashedDevice());
  await app.open();
  await settle(wait - 1);
  app.setPresence('active');
  expect(fetch).toHaveBeenCalledTimes(1);
  await settle(2001);
  expect(fetch).toHaveBeenCalledTimes(2);
});

test.each([
  '',
  'collector.test',
  'http://collector.test',
  'http://localhost.collector.test',
  'http://localhost@collector.test',
  'https://ann:secret@collector.test',
  'https://collector.test/?key=1',
  'ftp://localhost',
])('makes no request when the address is %p', async url => {
  const app = launch(crashedDevice(url));
  await app.open();
  await settle(DAY);
  app.setPresence('active');
  expect(app.diagnostics.destination).toBeNull();
  expect(fetch).not.toHaveBeenCalled();
});

test.each(['localhost:4318', '127.0.0.1:4318', '[::1]'])(
  'allows plain HTTP to %s',
  host => {
    expect(collectorAt(`http://${host}`)).toEqual({
      host,
      logsUrl: `http://${host}/v1/logs`,
    });
  },
);
