const link = (file, attrs) => ({
  tag: 'link',
  attrs: { ...attrs, crossorigin: true, href: `/${file}` },
  injectTo: 'head',
});

/** Has the page ask at once for the app and its fonts, which it would otherwise find one after another. */
export const preload = {
  name: 'huefelt:preload',
  apply: 'build',
  transformIndexHtml: (_, { bundle, chunk }) => [
    ...chunk.dynamicImports.map(file => link(file, { rel: 'modulepreload' })),
    ...Object.keys(bundle)
      .filter(file => file.endsWith('.woff2'))
      .map(file => link(file, { rel: 'preload', as: 'font' })),
  ],
};
