export const options = page => page.getByRole('group').getByRole('button');

export const cards = page => page.getByTestId('leaf-card');

export const finder = page =>
  page.getByRole('searchbox', { name: 'Find a feeling' });

export const title = (page, name) =>
  page.getByRole('heading', { name, exact: true });
