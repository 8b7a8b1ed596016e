import sanitizeHtml from 'sanitize-html';

const OPTIONS: sanitizeHtml.IOptions = {
  allowedTags: [
    ...['h1', 'h2', 'h3', 'h4', 'section', 'p', 'pre', 'blockquote', 'ul', 'ol', 'li', 'br'],
    ...['table', 'caption', 'thead', 'tbody', 'tr', 'th', 'td'],
    ...['strong', 'em', 'del', 'sup', 'sub', 'a'],
  ],
  allowedAttributes: {
    h2: ['id'],
    h3: ['id'],
    section: ['id'],
    p: ['data-page'],
    th: ['colspan', 'rowspan'],
    td: ['colspan', 'rowspan'],
    a: ['href'],
  },
  allowedClasses: { p: ['alinea', 'inciso', 'figure', 'figure-text', 'history', 'contents'] },
  allowedSchemes: ['http', 'https'],
  allowProtocolRelative: false,
  // Dropping an editor's <s> would make revoked wording read as in force.
  transformTags: { s: 'del', strike: 'del', b: 'strong', i: 'em' },
};

/** Leaves only the tags and attributes that the reader knows: no script, style or remote content. */
export const sanitizeMarkup = (html: string): string => sanitizeHtml(html, OPTIONS);
