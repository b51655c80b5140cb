import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, symlinkSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { manifest, ROOT, run } from './project';
import { scratchFolder } from '../support/scratchFolder';

const folder = scratchFolder();
const command = path.join(folder, 'package', manifest.bin.huefelt);
const huefelt = (...args) => run(process.execPath, [command, ...args], folder);

async function takePort() {
  const holder = createServer().listen(0, '127.0.0.1');
  await once(holder, 'listening');
  return {
    port: String(holder.address().port),
    release: () => once(holder.close(), 'close'),
  };
}

beforeAll(async () => {
  await run('npm', ['pack', '--pack-destination', folder]);
  await run('tar', ['-xzf', `huefelt-${manifest.version}.tgz`], folder);
  symlinkSync(
    path.join(ROOT, 'node_modules'),
    path.join(folder, 'node_modules'),
  );
}, 600_000);

test('the tarball holds the command, the built app and their notices', () => {
  expect(readdirSync(path.join(folder, 'package'))).toEqual([
    'CHANGELOG.md',
    'LICENSE',
    'README.md',
    'THIRD_PARTY_NOTICES.md',
    'bin',
    'dist',
    'package.json',
  ]);
  expect(readdirSync(path.join(folder, 'package/dist'))).toEqual(['web']);
});

test('huefelt has --help and --version', async () => {
  expect((await huefelt('--version')).stdout).toBe(`${manifest.version}\n`);
  expect((await huefelt('--help')).stdout).toMatch(/--port N .*default 4837/);
});

test.each([
  [['--port', 'eighty'], 'a number from 1 to 65535'],
  [['--port', '70000'], 'a number from 1 to 65535'],
  [['--port'], 'argument missing'],
  [['--colour'], "Unknown option '--colour'"],
])('huefelt %j says what is wrong', async (args, message) => {
  await expect(huefelt(...args)).rejects.toMatchObject({
    code: 2,
    stderr: expect.stringContaining(message),
  });
});

test('huefelt stops if its port is taken', async () => {
  const { port, release } = await takePort();
  await expect(huefelt('--port', port)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`port ${port} is already in use`),
  });
  await release();
});

test('huefelt serves the app with its security policy, and nothing beside it', async () => {
  const { port, release } = await takePort();
  await release();
  const server = spawn(process.execPath, [command, '--port', port]);
  try {
    const [line] = await once(server.stdout, 'data');
    const url = `http://localhost:${port}`;
    expect(String(line)).toContain(url);

    const page = await fetch(`${url}/settings`);
    expect(await page.text()).toContain('<title>Huefelt</title>');
    expect(page.headers.get('content-security-policy')).toMatch(
      /^default-src 'none';.*frame-ancestors 'none'$/,
    );
    expect((await fetch(`${url}/package.json`)).status).toBe(404);
    expect(
      await (await fetch(`${url}/..%2F..%2Fpackage.json`)).text(),
    ).not.toContain('"dependencies"');
  } finally {
    server.kill();
  }
});
