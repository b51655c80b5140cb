import { createRoot } from 'react-dom/client';
import type { Services } from '@/services/createServices';
import { App } from '../App';

/** Safari lays its keyboard over the page, so the page is fitted to what is left. */
function keepAboveKeyboard(root: HTMLElement): void {
  visualViewport?.addEventListener('resize', function fit() {
    root.style.height = `${this.height * this.scale}px`;
    scrollTo(0, 0);
  });
}

export function mount(services: Services): void {
  const root = document.getElementById('root') as HTMLElement;
  keepAboveKeyboard(root);
  // React would log a caught error's message, which may hold the user's words.
  createRoot(root, import.meta.env.PROD ? { onCaughtError() {} } : {}).render(
    <App services={services} />,
  );
}
