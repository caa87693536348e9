const HTML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function renderInlineText(text: string): string {
  return text
    .replace(/[&<>"']/g, character => HTML_ENTITIES[character] ?? '')
    .replace(/\*\*([^*]+)\*\*/g, '<strong>$1</strong>');
}

function renderItem(marker: string, text: string): string {
  return `<p class="item"><span class="marker">${marker}</span><span>${renderInlineText(text)}</span></p>`;
}

function renderLine(line: string): string {
  // ">" is no marker: clinical notes start lines with it, as in "> 140 mmHg".
  const [, marker, text = ''] = /^(#{1,3}|[-*•!]|\d{1,3}[.)])\s+(.+)$/.exec(line) ?? [];
  if (marker === undefined) {
    return `<p>${renderInlineText(line)}</p>`;
  }
  if (marker.startsWith('#')) {
    return `<h2>${renderInlineText(text)}</h2>`;
  }
  if (marker === '!') {
    return `<p class="tip">${renderInlineText(text)}</p>`;
  }
  return renderItem(/\d/.test(marker) ? marker : '•', text);
}

/**
 * Converts a note to HTML elements. A line can start with `#` (heading), `-` or `1.` (list item)
 * or `!` (tip), and `**` marks bold text. Everything else is escaped.
 */
export function renderNoteHtml(noteText: string): string {
  return noteText
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '')
    .map(renderLine)
    .join('');
}
