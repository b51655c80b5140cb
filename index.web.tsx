import { createServices } from '@/services/createServices';
import * as adapters from '@/services/platform';
import { mount } from './web/mount';

mount(createServices(adapters));
