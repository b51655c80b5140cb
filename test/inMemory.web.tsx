// The app on stand-ins that keep nothing: HUEFELT_ENTRY=test/inMemory.web.tsx npm run dev
import { createServices } from '@/services/createServices';
import { appActivity } from '@/services/platform/appActivity';
import { files } from '@/services/platform/files';
import { haptics } from '@/services/platform/haptics';
import { locale } from '@/services/platform/locale';
import { network } from '@/services/platform/network';
import { viewCapture } from '@/services/platform/viewCapture';
import { wheelLinks } from '@/services/platform/wheelLinks';
import { printer } from '@/services/platform/printer';
import { mount } from '../web/mount';
import { createTestAuthenticator } from './adapters/authenticator';
import { createTestBackupStore } from './adapters/backupStore';
import { createTestDiagnosticsHost } from './adapters/diagnosticsHost';
import { memoryDatabaseHost } from './adapters/memoryDatabaseHost.web';
import { createNoDiagnostics } from './adapters/noDiagnostics';
import { createTestNotifications } from './adapters/notifications';
import { createTestSecureStore } from './adapters/secureStore';

const services = createServices({
  appActivity,
  files,
  haptics,
  locale,
  network,
  viewCapture,
  wheelLinks,
  reminderHost: createTestNotifications(),
  printer,
  authenticator: createTestAuthenticator(),
  backupStore: createTestBackupStore(),
  databaseHost: memoryDatabaseHost,
  diagnosticsHost: createTestDiagnosticsHost(),
  secureStore: createTestSecureStore(),
});

mount({ ...services, diagnostics: createNoDiagnostics() });
