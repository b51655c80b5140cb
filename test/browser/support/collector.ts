import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** The address is built into the app, so the same port saves a build. */
const USUAL_PORT = 48318;

/** A local OTLP/HTTP endpoint that keeps every request, preflights included. */
export async function startCollector() {
  const collector = {
    url: '',
    requests: [],
    /** False leaves posts unanswered. */
    answers: true,
    posts: () => collector.requests.filter(({ method }) => method === 'POST'),
    close: () => server.close().closeAllConnections(),
  };

  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const seen = {
      method,
      url,
      headers,
      body: await text(request),
      isOver: false,
    };
    collector.requests.push(seen);
    response.on('close', () => (seen.isOver = true));
    if (method === 'OPTIONS' || collector.answers) {
      response.writeHead(200, {
        'Access-Control-Allow-Origin': '*',
        'Access-Control-Allow-Headers': 'Content-Type',
        'Content-Type': 'application/json',
      });
      response.end('{}');
    }
  });

  const listen = port => once(server.listen(port, '127.0.0.1'), 'listening');
  await listen(USUAL_PORT).catch(() => listen(0));
  collector.url = `http://127.0.0.1:${server.address().port}`;
  return collector;
}
