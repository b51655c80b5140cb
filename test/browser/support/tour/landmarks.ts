export const TODAY = '2026-11-20';

export const text = (page, words) =>
  page.getByText(words).filter({ visible: true }).first();
export const searchbox = (page, name) => page.getByRole('searchbox', { name });
