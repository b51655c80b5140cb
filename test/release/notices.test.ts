import libraries from '@/assets/licences.json';
import { manifest, read } from './project';

// `npm run notices` brings both lists up to date.
test('About and the notices list every library that ships, each under a permissive licence', () => {
  const names = Object.keys(manifest.dependencies);
  expect(libraries.map(({ name }) => name)).toEqual(names);
  expect(
    names.filter(
      name => !read('THIRD_PARTY_NOTICES.md').includes(`| ${name} `),
    ),
  ).toEqual([]);
  expect(
    libraries.filter(
      ({ licence }) => !/^(MIT|ISC|BSD|Apache|OFL)/.test(licence),
    ),
  ).toEqual([]);
});
