import { once } from 'node:events';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';

const PAGE_SIZE = 2;

const failure = (code, status, message) => [
  code,
  { error: { code, status, message } },
];

/**
 * As much of Google Drive's API as backup uses, on loopback. `before(request)` runs
 * ahead of each answer: return a promise to delay it, or a status to refuse with.
 */
export async function startDriveServer() {
  let count = 0;
  const touch = file =>
    Object.assign(file, { modifiedTime: new Date(++count * 1000).toJSON() });
  const describe = ({ text, ...file }) => ({
    ...file,
    size: String(Buffer.byteLength(text)),
  });

  function list(query) {
    const name = /name = '([^']*)'/.exec(query.get('q'))?.[1];
    const found = drive.files.filter(file => !name || file.name === name);
    const end = Number(query.get('pageToken') ?? 0) + PAGE_SIZE;
    return {
      files: found.slice(end - PAGE_SIZE, end).map(describe),
      nextPageToken: end < found.length ? String(end) : undefined,
    };
  }

  function answer({ method, url, headers }, body) {
    const { pathname, searchParams } = new URL(url, drive.origin);
    if (headers.authorization !== `Bearer ${drive.token}`) {
      return failure(401, 'UNAUTHENTICATED', 'Invalid Credentials');
    }
    if (pathname === '/drive/v3/files') {
      const made = method === 'POST' && JSON.parse(body);
      const space = made ? made.parents[0] : searchParams.get('spaces');
      if (space !== 'appDataFolder') {
        return failure(403, 'PERMISSION_DENIED', 'Insufficient scopes');
      }
      return [200, made ? drive.add(made.name, '') : list(searchParams)];
    }

    const file = drive.files.find(({ id }) => pathname.endsWith(`/${id}`));
    if (!file) {
      return failure(404, 'NOT_FOUND', 'File not found');
    }
    if (method === 'DELETE') {
      drive.files.splice(drive.files.indexOf(file), 1);
      return [204, ''];
    }
    if (method === 'PATCH') {
      touch(file).text = body;
    }
    return [200, searchParams.has('alt') ? file.text : describe(file)];
  }

  const server = http.createServer(async (request, response) => {
    const body = await readText(request);
    const refusal = await drive.before?.(request);
    const [status, result] = refusal
      ? failure(refusal, 'UNAVAILABLE', 'Refused')
      : answer(request, body);
    response
      .writeHead(status)
      .end(typeof result === 'string' ? result : JSON.stringify(result));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const drive = {
    origin: `http://127.0.0.1:${server.address().port}`,
    /** The one token that is valid. */
    token: 'first',
    files: [],
    before: undefined,
    add(name, text) {
      const id = `id${count}`;
      drive.files.push(touch({ id, name, text, mimeType: 'application/json' }));
      return { id };
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  return drive;
}
