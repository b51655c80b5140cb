// Runs every check, or those named on the command line.
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { ensureNodeSqlite } from './lib/nodeSqlite.mjs';
import { ensurePackages } from './lib/packages.mjs';
import { inProject, run } from './lib/project.mjs';

const REPORT = inProject('.cache/report.json');

const jest = projects => ({
  command: `jest --ci --maxWorkers 100% --json --outputFile "${REPORT}" --selectProjects ${projects}`,
  tally: report => [
    report.numPassedTests,
    report.numTotalTests - report.numPassedTests,
  ],
});

const CHECKS = {
  format: { command: 'prettier --check --log-level warn .' },
  lint: { command: 'eslint --ext .js,.mjs,.ts,.tsx --max-warnings 0 .' },
  types: { command: 'tsc' },
  imports: { command: 'depcruise App.tsx index.js index.web.tsx src web' },
  jest: jest('unit native android'),
  browser: {
    command: 'playwright test --reporter list,json',
    tally: ({ stats }) => [
      stats.expected,
      stats.unexpected + stats.flaky + stats.skipped,
    ],
  },
  release: jest('release'),
};

const names =
  process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
const unknown = names.find(name => !(name in CHECKS));
if (unknown) {
  console.error(
    `There is no check "${unknown}". There are: ${Object.keys(CHECKS).join(', ')}.`,
  );
  process.exit(2);
}

ensurePackages();
ensureNodeSqlite();
mkdirSync(inProject('.cache'), { recursive: true });

const results = names.map(name => {
  const { command, tally } = CHECKS[name];
  console.log(`\n── ${name} ──`);
  rmSync(REPORT, { force: true });
  const started = Date.now();
  const ok = run(command, { PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT });
  const [passed, failed] =
    tally && existsSync(REPORT)
      ? tally(JSON.parse(readFileSync(REPORT, 'utf8')))
      : [Number(ok), 0];
  return {
    name,
    passed,
    failed: failed || Number(!ok),
    seconds: Math.round((Date.now() - started) / 1000),
  };
});

const total = key => results.reduce((sum, result) => sum + result[key], 0);
console.log();
results.forEach(({ name, failed, seconds }) =>
  console.log(`${name.padEnd(8)} ${failed ? 'FAILED' : 'ok'} (${seconds} s)`),
);
console.log(`${total('passed')} passed, ${total('failed')} failed`);
process.exitCode = total('failed') ? 1 : 0;
