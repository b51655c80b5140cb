import { lightPalette } from '@/theme/palettes';

const { text, textSecondary, outline } = lightPalette;

/** The printed summary's look. It uses the system's fonts, which cover every script and emoji. */
export const STYLESHEET = `
  body, .summary * { margin: 0; }
  .summary {
    font: 9pt/12.5pt system-ui, sans-serif;
    font-variant-ligatures: no-common-ligatures;
    color: ${text};
    overflow-wrap: anywhere;
  }
  .title { font-size: 20pt; line-height: 26pt; }
  .summary .heading { margin: 12pt 0 4pt; font-size: 11pt; break-after: avoid; }
  .sections { display: flex; flex-wrap: wrap; justify-content: space-between; }
  .wide { width: 100%; }
  .half { width: 47.5%; break-inside: avoid; }
  .row { break-inside: avoid; }
  .line { display: flex; justify-content: flex-end; gap: 4pt; }
  .label { flex: 1; }
  .figure { color: ${textSecondary}; white-space: nowrap; text-align: right; }
  .column { min-width: 60pt; }
  .badge { width: 12pt; padding-top: 1pt; }
  .summary svg { display: block; width: 100%; }
  .drawing { padding-bottom: 4pt; }
  .detail, .footnote { padding-bottom: 3pt; font-size: 8pt; line-height: 10.5pt; color: ${textSecondary}; }
  .footnote { padding: 10pt 0 0; }
  .list { break-before: page; }
  .entry { padding: 5pt 0; border-top: 0.4pt solid ${outline}; break-inside: avoid; }
  .tags, .note { padding-left: 16pt; }
  .tags { color: ${textSecondary}; }
  .note { font-size: 9.5pt; line-height: 1.45; white-space: pre-wrap; unicode-bidi: plaintext; }
`;
