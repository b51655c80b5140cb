import { createTestAppActivity } from './appActivity';
import { createTestAuthenticator } from './authenticator';
import { createTestBackupStore } from './backupStore';
import { createTestDatabaseHost } from './databaseHost';
import { createTestDiagnosticsHost } from './diagnosticsHost';
import { createTestFiles } from './files';
import { createTestLocale } from './locale';
import { createTestNetwork } from './network';
import { createTestNotifications } from './notifications';
import { createTestPrinter } from './printer';
import { createTestSecureStore } from './secureStore';

/** Everything that `createServices` needs, with the journal in memory or in `folder`. */
export function createStandIns(folder?) {
  const felt = [];
  return {
    appActivity: createTestAppActivity(),
    authenticator: createTestAuthenticator(),
    backupStore: createTestBackupStore(),
    databaseHost: createTestDatabaseHost(folder),
    diagnosticsHost: createTestDiagnosticsHost(),
    files: createTestFiles(),
    haptics: {
      felt,
      selection: () => felt.push('selection'),
      success: () => felt.push('success'),
    },
    locale: createTestLocale(),
    network: createTestNetwork(),
    reminderHost: createTestNotifications(),
    printer: createTestPrinter(),
    secureStore: createTestSecureStore(),
    wheelLinks: { initial: async () => null, subscribe() {} },
  };
}
