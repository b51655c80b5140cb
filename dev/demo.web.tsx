import * as adapters from '@/services/platform';
import { mount } from '../web/mount';
import { startDemo } from './startDemo';

function say(text: string): void {
  document.getElementById('root')?.replaceChildren(text);
}

void startDemo(adapters, () =>
  say('Huefelt is open in another tab. Close it to see the demo here.'),
).then(services =>
  services
    ? mount(services)
    : say('This address holds a real journal. Run the demo on another port.'),
);
