import { createRequire } from 'node:module';
import { parseArgs } from 'node:util';

const { version } = createRequire(import.meta.url)('../package.json');

const help = port => `Usage: huefelt [--port N]

Serves Huefelt, a private mood journal, to the browser on this machine.

  --port N    the port to serve on (default ${port})
  --help      show this text
  --version   show the version

The browser keeps the journal under its address, so each port has its own.`;

function fail(message, code) {
  console.error(`huefelt: ${message}`);
  process.exit(code);
}

function readOptions(defaultPort) {
  try {
    return parseArgs({
      options: {
        port: { type: 'string', short: 'p', default: String(defaultPort) },
        help: { type: 'boolean', short: 'h' },
        version: { type: 'boolean', short: 'v' },
      },
    }).values;
  } catch (error) {
    return fail(`${error.message}\nSee huefelt --help.`, 2);
  }
}

/** Reads the command line, then serves the folder that `prepare` resolves to. */
export async function runCommand(prepare, defaultPort = 4837) {
  const options = readOptions(defaultPort);
  if (options.help || options.version) {
    console.log(options.help ? help(defaultPort) : version);
    return;
  }

  const port = Number(options.port);
  if (!/^\d+$/.test(options.port) || port < 1 || port > 65535) {
    fail(`--port takes a number from 1 to 65535, not "${options.port}".`, 2);
  }

  const folder = await prepare();
  // Only now is its library sure to be installed.
  const { serve } = await import('./serve.mjs');
  const { url } = await serve(folder, port).catch(error =>
    fail(
      error.code === 'EADDRINUSE'
        ? `port ${port} is already in use. If Huefelt is running, open http://localhost:${port}.\n` +
            'Otherwise free the port. --port N picks another, but each port has its own journal.'
        : `cannot serve on port ${port}: ${error.message}`,
      1,
    ),
  );
  console.log(`Huefelt is at ${url} (Ctrl+C stops it)`);
}
