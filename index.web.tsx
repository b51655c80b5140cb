import { createServices } from '@/services/createServices';
import * as adapters from '@/services/platform';
import { mount } from './web/mount';
import { workOffline } from './web/offline';

const services = createServices(adapters);
void services.wheelRequests.checkLaunch();
mount(services);
if (import.meta.env.PROD && 'serviceWorker' in navigator) {
  workOffline(services.storage);
}
