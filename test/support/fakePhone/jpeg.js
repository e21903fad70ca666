const MAX_SEGMENT = 65_000;

const twoBytes = (number) => [number >> 8, number & 0xff];
const segment = (marker, body) =>
  Buffer.concat([Buffer.from([0xff, marker, ...twoBytes(body.length + 2)]), Buffer.from(body)]);
const oneCodeTable = (kind) => segment(0xc4, [kind, 1, ...Array(16).fill(0)]);

/** A whole gray JPEG with `label` in a comment, and about `padding` more bytes in others. */
export function makeJpeg(label, { width = 32, height = 24, padding = 0 } = {}) {
  const comments = [Buffer.from(`<photo ${label}>`)];
  for (let left = padding; left > 0; left -= MAX_SEGMENT) {
    comments.push(Buffer.alloc(Math.min(left, MAX_SEGMENT), `${label} `));
  }
  const blocks = Math.ceil(width / 8) * Math.ceil(height / 8);
  return Buffer.concat([
    Buffer.from([0xff, 0xd8]),
    ...comments.map((comment) => segment(0xfe, comment)),
    segment(0xdb, [0, ...Array(64).fill(1)]),
    segment(0xc0, [8, ...twoBytes(height), ...twoBytes(width), 1, 1, 0x11, 0]),
    oneCodeTable(0x00),
    oneCodeTable(0x10),
    segment(0xda, [1, 1, 0, 0, 63, 0]),
    Buffer.alloc(Math.ceil(blocks / 4)),
    Buffer.from([0xff, 0xd9]),
  ]);
}

/** The size of a baseline JPEG or a PNG. Throws for anything else, as a decoder would. */
export function sizeOfImage(bytes) {
  if (bytes.toString('latin1', 1, 4) === 'PNG') {
    return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20) };
  }
  const frame = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  if (bytes[0] !== 0xff || bytes[1] !== 0xd8 || frame < 0) throw new Error('Not an image');
  return { width: bytes.readUInt16BE(frame + 7), height: bytes.readUInt16BE(frame + 5) };
}
