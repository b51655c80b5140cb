import { runCommand } from '../bin/command.mjs';
import { ensurePackages } from './lib/packages.mjs';
import { ensureWebBuild } from './lib/webBuild.mjs';

await runCommand(() => {
  ensurePackages();
  return ensureWebBuild();
});
