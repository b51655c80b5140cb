import type { PrintJob } from '@/types/printer';
import { paperFor } from '@/utils/summary/paper';
import type {
  Drawing,
  SummaryDocument,
  SummaryEntry,
  SummaryRow,
  SummarySection,
} from '@/utils/summary/types';
import { escapeText } from './escapeText';
import { STYLESHEET } from './stylesheet';
import { toSvg } from './toSvg';

/** An element around markup, or nothing if there is none. */
function wrap(tag: string, className: string, ...markup: string[]): string {
  const inside = markup.join('');
  return inside && `<${tag} class="${className}">${inside}</${tag}>`;
}

/** An element around text. All of a document's words go through here or `toSvg`, so they stay text. */
function text(tag: string, className: string, words?: string | null): string {
  return wrap(tag, className, escapeText(words ?? ''));
}

function picture(className: string, drawing?: Drawing): string {
  return drawing ? wrap('div', className, toSvg(drawing)) : '';
}

function rowHtml(row: SummaryRow): string {
  const { badge, label, figures = [], drawing, detail } = row;
  const figureClass = figures.length > 1 ? 'figure column' : 'figure';
  return wrap(
    'div',
    'row',
    wrap(
      'div',
      'line',
      picture('badge', badge),
      text(detail ? 'b' : 'span', 'label', label),
      ...figures.map(figure => text('span', figureClass, figure)),
    ),
    picture('drawing', drawing),
    text('p', 'detail', detail),
  );
}

function sectionHtml({ heading, isWide, rows, note }: SummarySection): string {
  return wrap(
    'section',
    isWide ? 'wide' : 'half',
    text('h2', 'heading', heading),
    ...rows.map(rowHtml),
    text('p', 'detail', note),
  );
}

function entryHtml(entry: SummaryEntry): string {
  return wrap(
    'article',
    'entry',
    wrap(
      'div',
      'line',
      picture('badge', entry.badge),
      text('b', 'label', entry.feeling),
      text('span', 'figure', entry.when),
    ),
    text('p', 'tags', entry.tags),
    text('p', 'note', entry.note),
  );
}

function documentHtml(summary: SummaryDocument): string {
  const { title, subtitle, sections, footnote, list } = summary;
  return wrap(
    'main',
    'summary',
    text('h1', 'title', title),
    text('p', 'subtitle', subtitle),
    wrap('div', 'sections', ...sections.map(sectionHtml)),
    text('p', 'footnote', footnote),
    wrap(
      'section',
      'list',
      text('h2', 'heading', list?.heading),
      list?.entries.map(entryHtml).join('') ?? '',
    ),
  );
}

/** A summary as pages, on the paper that is usual in the region. */
export function toPrintJob(
  summary: SummaryDocument,
  region: string | null,
): PrintJob {
  const { from, to } = summary.range;
  return {
    fileName: `huefelt-summary-${from}-to-${to}.pdf`,
    paper: paperFor(region),
    html: documentHtml(summary),
    css: STYLESHEET,
  };
}
