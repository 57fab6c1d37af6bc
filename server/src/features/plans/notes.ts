import { flattenTables } from '@inhopp/contract/flattenTables';
import { isWebLink } from '@inhopp/contract/webLink';
import sanitizeHtml from 'sanitize-html';

const headings = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];

const allowed: sanitizeHtml.IOptions = {
  allowedTags: ['p', 'br', 'strong', 'b', 'em', 'i', 'ul', 'ol', 'li', 'a'],
  allowedAttributes: { a: ['href'], ol: ['start'] },
  allowedSchemes: ['http', 'https'],
  transformTags: Object.fromEntries(headings.map((tag) => [tag, 'p'])),
  // Any other link keeps only its text.
  exclusiveFilter: ({ tag, attribs }) =>
    tag === 'a' && !isWebLink(attribs.href ?? '') && 'excludeTag',
};

/** Leaves paragraphs, bold, italic, lists and http(s) links. */
export function sanitiseNotes(html: string): string {
  // Spelled as the editors spell it, so that notes at the limit do not grow past it.
  return sanitizeHtml(flattenTables(html), allowed).replaceAll('<br />', '<br>');
}
