import escapeHtml from 'escape-html';

/** HTML or CSS of our own, which `markup` leaves as it is. Never the parent's text. */
export const trusted = (html) => ({ html });

function htmlOf(value) {
  if (Array.isArray(value)) return value.map(htmlOf).join('');
  return value?.html ?? escapeHtml(value === false ? '' : (value ?? ''));
}

/** A template tag that escapes every value but other markup. False and null give nothing. */
export const markup = (pieces, ...values) =>
  trusted(pieces.map((piece, at) => piece + htmlOf(values[at])).join(''));
