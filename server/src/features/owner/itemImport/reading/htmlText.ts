import { compile } from 'html-to-text';

/** Text such as `size <XL>` or `a < b` is not HTML. */
const HTML_PATTERN =
  /<\/[a-z][a-z\d]*>|<(p|br|hr|img|div|span|li|meta|script)\b[^<>]*>|&(#\d+|#x[\da-f]+|[a-z]{2,8});/i;
const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', format: 'inline' },
    { selector: 'img', format: 'skip' },
    { selector: 'hr', format: 'lineBreak' },
    { selector: 'table', format: 'dataTable', options: { uppercaseHeaderCells: false } },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...HEADING_TAGS.map(selector => ({ selector, format: 'paragraph' })),
  ],
});

export function convertHtmlToText(cell: string): string {
  // WooCommerce writes a line break as a backslash and an n.
  const text = cell.replaceAll('\\n', '\n');
  return HTML_PATTERN.test(text) ? convertHtml(text).replaceAll(/\n{3,}/g, '\n\n') : text;
}
