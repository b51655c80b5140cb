// Runs a command of the project's, after installing what it lacks.
import { ensureNodeSqlite } from './lib/nodeSqlite.mjs';
import { ensurePackages } from './lib/packages.mjs';
import { run } from './lib/project.mjs';

const words = process.argv.slice(2);

ensurePackages();
if (words[0] === '--sqlite') {
  words.shift();
  ensureNodeSqlite();
}
process.exitCode = run(words.map(word => `"${word}"`).join(' ')) ? 0 : 1;
