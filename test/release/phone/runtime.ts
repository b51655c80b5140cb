import { readFileSync } from 'node:fs';
import vm from 'node:vm';
import { createFabric } from './fabric';
import { createNativeModules } from './nativeModules';

/** V8 has these, and Hermes does not. */
const NOT_IN_HERMES = [
  'Array.prototype.toSorted',
  'Object.groupBy',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.DisplayNames',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'WebAssembly',
];

/**
 * Runs a release bundle as a phone would, with only the native layer stood in for.
 * Its files are kept in `folder`. What it throws or logs is listed in `problems`.
 */
export function startBundle(bundle, platform, folder) {
  const fabric = createFabric();
  const problems = [];
  const timers = new Set();
  let isRunning = true;

  const timer =
    start =>
    (run, delay, ...args) => {
      const id = Number(start(() => isRunning && run(...args), delay).unref());
      timers.add(id);
      return id;
    };

  const global = vm.createContext({
    HermesInternal: {
      hasPromise: () => true,
      enablePromiseRejectionTracker() {},
    },
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$handleException: error => problems.push(error.stack) > 0,
    nativeFabricUIManager: fabric.uiManager,
    nativeLoggingHook: (text, level) => level > 1 && problems.push(text),
    nativePerformanceNow: () => performance.now(),
    __nativeComponentRegistry__hasComponent: () => true,
    setTimeout: timer(setTimeout),
    setInterval: timer(setInterval),
    clearTimeout,
    clearInterval,
    requestAnimationFrame: draw =>
      timer(setTimeout)(() => draw(performance.now()), 16),
    cancelAnimationFrame: clearTimeout,
    TextEncoder,
    atob,
    btoa,
  });
  global.nativeModuleProxy = createNativeModules(platform, global, folder);

  vm.runInContext(
    NOT_IN_HERMES.map(name => `delete ${name}`).join(';'),
    global,
  );
  vm.runInContext(readFileSync(bundle, 'utf8'), global, bundle);

  return {
    ...fabric,
    problems,
    openWindow: () =>
      global.RN$AppRegistry.runApplication('Huefelt', {
        rootTag: 1,
        initialProps: {},
        fabric: true,
      }),
    stop() {
      isRunning = false;
      timers.forEach(id => clearTimeout(id));
    },
  };
}
