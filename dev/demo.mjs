import { runCommand } from '../bin/command.mjs';
import { ensurePackages } from '../scripts/lib/packages.mjs';
import { ensureWebBuild } from '../scripts/lib/webBuild.mjs';

const DEMO_PORT = 4838;

await runCommand(() => {
  ensurePackages();
  return ensureWebBuild('demo', { HUEFELT_ENTRY: 'dev/demo.web.tsx' });
}, DEMO_PORT);
