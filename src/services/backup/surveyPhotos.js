const SAMPLE_LENGTH = 48;

async function sizeOf(files, name) {
  const reader = await files.openReader(files.photos.uri(name));
  await reader.close();
  return reader.size;
}

/** Joined anew from its characters, because a slice would keep the whole photo in memory. */
function sampleOf(base64) {
  const middle = Math.floor(base64.length / 2);
  return [...base64.slice(middle, middle + SAMPLE_LENGTH)].join('');
}

/**
 * Learns the size of each named photo and which of them hold the same bytes, so that a merge can ask
 * without waiting. Only photos of equal size are read. One that cannot be read is like no other.
 */
export async function surveyPhotos(files, names, pace) {
  const sizes = new Map();
  const countOfSize = new Map();
  for (const name of new Set(names)) {
    const size = await sizeOf(files, name).catch(() => 0);
    sizes.set(name, size);
    countOfSize.set(size, (countOfSize.get(size) ?? 0) + 1);
    await pace();
  }

  const read = (name) => files.photos.readBase64(name).catch(() => null);
  const lookAlikes = new Map();
  async function firstLike(name) {
    const base64 = await read(name);
    if (!base64) return name;
    const look = `${base64.length} ${sampleOf(base64)}`;
    const others = lookAlikes.get(look) ?? [];
    for (const other of others) if ((await read(other)) === base64) return other;
    lookAlikes.set(look, [...others, name]);
    return name;
  }

  const firsts = new Map();
  for (const [name, size] of sizes) {
    if (countOfSize.get(size) > 1) firsts.set(name, await firstLike(name));
    await pace();
  }

  return {
    sizeOf: (name) => sizes.get(name) ?? 0,
    isSamePhoto: (a, b) => (firsts.get(a) ?? a) === (firsts.get(b) ?? b),
  };
}
