const STORAGE_KEY = 'textScale';
const TAB_LIMIT = 1.15;

function scaleNewRules() {
  for (const sheet of document.styleSheets) {
    for (const { style } of sheet.cssRules) {
      for (const property of ['font-size', 'line-height']) {
        const size = style?.getPropertyValue(property);
        if (size?.endsWith('px')) style.setProperty(property, `calc(${size} * var(--text-scale))`);
      }
    }
  }
}

// Desktop Chromium ignores `text-size-adjust`, so the style rules themselves are scaled. A screen
// brings its rules when it first renders. Icons are sized inline, and so stay as they are.
function enlargeText(scale) {
  const variables = document.createElement('style');
  variables.textContent = `
    :root { --text-scale: ${scale} }
    [role='tab'] { --text-scale: ${Math.min(scale, TAB_LIMIT)} }`;
  new MutationObserver(scaleNewRules).observe(document, { childList: true, subtree: true });
  document.head.append(variables);
}

/** Stands in for the phone's text size: `/?text=2` doubles it in this tab. Gives the scale. */
export function applyTextScale() {
  const asked = Number(new URLSearchParams(window.location.search).get('text'));
  if (asked > 0) sessionStorage.setItem(STORAGE_KEY, asked);
  const scale = Number(sessionStorage.getItem(STORAGE_KEY) ?? 1);
  if (scale !== 1) enlargeText(scale);
  return scale;
}
