// Lists the libraries that ship in the app, for About and THIRD_PARTY_NOTICES.md.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { inProject, readJson, run } from './lib/project.mjs';

const LIST = 'src/assets/licences.json';
const NOTICES = 'THIRD_PARTY_NOTICES.md';

/** The first copyright line of a package's licence file, if it has one. */
function copyrightOf(folder) {
  const texts = readdirSync(folder, { recursive: true })
    .filter(file => /^(dist\/)?licen[cs]e/i.test(file))
    .map(file => readFileSync(`${folder}/${file}`, 'utf8'));
  return texts
    .join('\n')
    .match(/Copyright ((\(c\)|©) |\d{4})[^\n<([]*/)?.[0]
    .trim();
}

const libraries = Object.keys(readJson('package.json').dependencies).map(
  name => ({
    name,
    licence: readJson(`node_modules/${name}/package.json`).license,
    copyright: copyrightOf(inProject('node_modules', name)) ?? '',
  }),
);

writeFileSync(inProject(LIST), JSON.stringify(libraries));
writeFileSync(
  inProject(NOTICES),
  `# Third-party notices

Huefelt ships with these libraries and fonts, each under its own licence. SQLite
is in the public domain, and the Material Design Icons are by Pictogrammers,
under Apache-2.0. \`ios/\` and \`android/\` began as React Native's template (MIT).

Each licence's full text is in its package. The web build also gathers those of
everything in its page, indirect dependencies included, under \`licences/\`.
\`npm run notices\` writes this file.

| package | licence | copyright |
| --- | --- | --- |
${libraries.map(library => `| ${Object.values(library).join(' | ')} |`).join('\n')}
`,
);
run(`prettier --write ${LIST} ${NOTICES}`);
