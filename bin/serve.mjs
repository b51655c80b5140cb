import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';

const NO_IPV6 = ['EADDRNOTAVAIL', 'EAFNOSUPPORT'];

/** Serves a web build to this machine alone. Port 0 takes any free one. */
export async function serve(folder, port) {
  const headers = JSON.parse(
    readFileSync(path.join(folder, 'headers.json'), 'utf8'),
  );
  const files = sirv(folder, {
    single: true,
    etag: true,
    setHeaders(response, pathname) {
      response.setHeaders(new Headers(headers));
      response.setHeader(
        'Cache-Control',
        pathname.startsWith('/assets/')
          ? 'max-age=31536000, immutable'
          : 'no-cache',
      );
    },
  });

  // "localhost" means both addresses, and a browser may try either.
  const servers = [createServer(files), createServer(files)];
  const close = () =>
    servers.forEach(server => server.close().closeAllConnections());
  await once(servers[0].listen(port, '127.0.0.1'), 'listening');
  const bound = servers[0].address().port;
  await once(servers[1].listen(bound, '::1'), 'listening').catch(error => {
    if (!NO_IPV6.includes(error.code)) {
      close();
      throw error;
    }
  });

  // By name, since the lock's WebAuthn refuses an IP address.
  return { url: `http://localhost:${bound}`, close };
}
