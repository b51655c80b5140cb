import { button, buttonStarting, goToTab } from '../app';
import { searchbox } from './landmarks';

export async function wheel({ page, at }) {
  await button(page, 'New entry').click();
  await at('wheel', searchbox(page, 'Find a feeling'));
  await searchbox(page, 'Find a feeling').fill('stressed');
  await at('finder', page.getByTestId('leaf-card').first());
  await searchbox(page, 'Find a feeling').fill('suicidal');
  await at('finder-support', page.getByTestId('support-card'));
  await searchbox(page, 'Find a feeling').fill('');
  await buttonStarting(page, 'Sadness').click();
  await at('wheel-branches', buttonStarting(page, 'Alone'));
  await buttonStarting(page, 'Alone').click();
  await at('wheel-leaves', buttonStarting(page, 'Lonely'));

  await page.goto('/');
  await goToTab(page, 'Settings');
  await button(page, 'Get support').click();
  await at('support', page.getByTestId('support-card'));
}
