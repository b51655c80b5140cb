import fs from 'node:fs';
import path from 'node:path';
import { createTestDriver } from './sqliteDriver';

function inMemory() {
  const names = new Set();
  return {
    list: async () => [...names],
    mark: async name => names.add(name),
    remove: async name => names.delete(name),
    read: () => Buffer.alloc(0),
    open(name) {
      names.add(name);
      return { ...createTestDriver(), size: async () => Infinity };
    },
  };
}

function onDisk(folder) {
  const at = name => path.join(folder, name);
  return {
    list: async () => fs.readdirSync(folder),
    mark: async name => fs.writeFileSync(at(name), ''),
    remove: async name => fs.unlinkSync(at(name)),
    read: name => fs.readFileSync(at(name)),
    open: name => ({
      ...createTestDriver(at(name)),
      size: async () => fs.statSync(at(name)).size,
    }),
  };
}

/**
 * A journal's folder: a real one if given, or else in memory. `shared` collects the
 * files offered, and `intercept(hook)` is the test driver's, for every file opened.
 */
export function createTestDatabaseHost(folder?) {
  const { read, open, ...files } = folder ? onDisk(folder) : inMemory();
  const shared = [];
  let hook = null;
  return {
    ...files,
    shared,
    claim: async () => true,
    async open(name) {
      const driver = open(name);
      driver.intercept((statement, params) => hook?.(statement, params));
      return driver;
    },
    async share(label) {
      shared.push({ ...label, bytes: read(label.name) });
      return true;
    },
    intercept(next) {
      hook = next;
    },
  };
}
