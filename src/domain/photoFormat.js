const JPEG = { mime: 'image/jpeg', extension: 'jpg' };
const PNG = { mime: 'image/png', extension: 'png' };

function isWholeJpeg(bytes) {
  // Step over the headers first: a thumbnail among them has an end marker of its own.
  let at = 2;
  while (bytes[at] === '\xff' && bytes[at + 1] !== '\xda') {
    const isPadding = bytes[at + 1] === '\xff';
    at += isPadding ? 1 : 2 + bytes.charCodeAt(at + 2) * 256 + bytes.charCodeAt(at + 3);
  }
  return bytes[at] === '\xff' && bytes.lastIndexOf('\xff\xd9') > at;
}

/** `{mime, extension, size}` when `base64` holds a whole JPEG or PNG, else null. */
export function inspectPhoto(base64) {
  let bytes;
  try {
    bytes = atob(base64);
  } catch {
    return null;
  }
  const size = bytes.length;
  if (bytes.startsWith('\xff\xd8\xff') && isWholeJpeg(bytes)) return { ...JPEG, size };
  if (bytes.startsWith('\x89PNG\r\n\x1a\n') && bytes.lastIndexOf('IEND\xaeB`\x82') > 0) {
    return { ...PNG, size };
  }
  return null;
}
