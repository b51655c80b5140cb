import { launchWithPragma } from './launchWithPragma';

// Opens the journal in a folder, and is killed before the statement of this number.
// With so small a cache, an unfinished upgrade reaches the file, as a large journal's does.
const [folder, number] = process.argv.slice(2);
let seen = 0;

void launchWithPragma(folder, 'cache_size = 2', () => {
  if (seen++ === Number(number)) {
    process.kill(process.pid, 'SIGKILL');
  }
});
