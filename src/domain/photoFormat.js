const JPEG = { mime: 'image/jpeg', extension: 'jpg' };
const PNG = { mime: 'image/png', extension: 'png' };

const SCAN = '\xda';
const METADATA = '\xe1';
const BASELINE_FRAME = '\xc0';

/** Null unless the JPEG is whole. */
function readJpeg(bytes) {
  const numberAt = (at) => bytes.charCodeAt(at) * 256 + bytes.charCodeAt(at + 1);
  const headers = {};
  // Step over the headers first: a thumbnail among them has an end marker of its own.
  let at = 2;
  while (bytes[at] === '\xff' && bytes[at + 1] !== SCAN) {
    headers[bytes[at + 1]] = at;
    const isPadding = bytes[at + 1] === '\xff';
    at += isPadding ? 1 : 2 + numberAt(at + 2);
  }
  if (bytes[at] !== '\xff' || bytes.lastIndexOf('\xff\xd9') <= at) return null;

  const frame = !headers[METADATA] && headers[BASELINE_FRAME];
  if (!frame) return JPEG;
  return { ...JPEG, barePixels: { width: numberAt(frame + 7), height: numberAt(frame + 5) } };
}

/**
 * `{mime, extension, size}` when `base64` holds a whole JPEG or PNG, else null. A JPEG with no EXIF,
 * and so no rotation or location, also gives its width and height as `barePixels`.
 */
export function inspectPhoto(base64) {
  let bytes;
  try {
    bytes = atob(base64);
  } catch {
    return null;
  }
  const size = bytes.length;
  const jpeg = bytes.startsWith('\xff\xd8\xff') && readJpeg(bytes);
  if (jpeg) return { ...jpeg, size };
  if (bytes.startsWith('\x89PNG\r\n\x1a\n') && bytes.lastIndexOf('IEND\xaeB`\x82') > 0) {
    return { ...PNG, size };
  }
  return null;
}
