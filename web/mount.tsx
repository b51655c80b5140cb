import { createRoot } from 'react-dom/client';
import type { Services } from '@/services/createServices';
import { App } from '../App';
import { fitAboveKeyboard } from './fitAboveKeyboard';
import { leaveEscapeToComposition } from './leaveEscapeToComposition';

export function mount(services: Services): void {
  const root = document.getElementById('root') as HTMLElement;
  fitAboveKeyboard();
  leaveEscapeToComposition();
  // React would log a caught error's message, which may hold the user's words.
  createRoot(root, import.meta.env.PROD ? { onCaughtError() {} } : {}).render(
    <App services={services} />,
  );
}
