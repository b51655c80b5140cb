// The page's first script is small, so that SQLite starts while the app is still loading.
import '@/services/platform/sqliteWorker.web';

void import('../index.web');
