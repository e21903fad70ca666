import { makeJpeg, sizeOfImage } from '../../support/fakePhone/jpeg';
import { cacheFolder, leaveInCache, onIos, pathOf, readFile, state, writeFile } from './state';

const DISK_CACHE = onIos ? 'com.hackemist.SDImageCache' : 'image_manager_disk_cache';
const GIF = 'GIF89a';

/** The file behind a photo in the library. An animation is only a signature and its description. */
export const fileOfPhoto = ({ isAnimated, ...picture }) =>
  isAnimated ? GIF + JSON.stringify(picture) : makeJpeg(picture.label ?? '', picture);

/** The label stands for what a photo shows, and survives resizing. */
export const pictureIn = (bytes) => ({
  ...sizeOfImage(bytes),
  label: /<photo (.*?)>/.exec(bytes)?.[1] ?? '',
});

function decode(uri, { maxWidth = Infinity, maxHeight = Infinity } = {}) {
  const bytes = readFile(pathOf(uri));
  const isAnimated = bytes.indexOf(GIF) === 0;
  const picture = isAnimated ? JSON.parse(bytes.subarray(GIF.length)) : pictureIn(bytes);
  const scale = Math.min(1, maxWidth / picture.width, maxHeight / picture.height);
  const [width, height] = [picture.width, picture.height].map((edge) =>
    Math.max(1, Math.floor(edge * scale)),
  );
  state.largestDecode = Math.max(state.largestDecode, width * height);
  return { label: picture.label, width, height, isAnimated };
}

function sharedObject(members) {
  const object = { ...members, release: () => state.unreleased.delete(object) };
  state.unreleased.add(object);
  return object;
}

function alive(object) {
  if (!state.unreleased.has(object)) throw new Error('The shared object was already released');
  return object;
}

/** The static methods of expo-image's `Image`. */
export const imageStatics = {
  async loadAsync(uri, options) {
    const picture = decode(uri, options);
    leaveInCache(DISK_CACHE, '0', readFile(pathOf(uri)), writeIgnoringFailure);
    return sharedObject(picture);
  },
  async clearDiskCache() {
    for (const path of state.files.keys()) {
      if (path.startsWith(`${cacheFolder()}/${DISK_CACHE}/`)) state.files.delete(path);
    }
    return true;
  },
  clearMemoryCache: async () => true,
};

function writeIgnoringFailure(path, content) {
  try {
    writeFile(path, content);
  } catch (error) {
    if (!state.diskFull) throw error;
  }
}

function renderedImage({ width, height, label }) {
  const image = sharedObject({
    width,
    height,
    async saveAsync({ base64 } = {}) {
      alive(image);
      const bytes = makeJpeg(label, { width, height });
      // Android does not look at whether the encoder managed to write.
      const uri = leaveInCache(
        'ImageManipulator',
        'jpg',
        bytes,
        onIos ? writeFile : writeIgnoringFailure,
      );
      return { uri, width, height, base64: base64 ? bytes.toString('base64') : null };
    },
  });
  return image;
}

function manipulate(source) {
  const isUri = typeof source === 'string';
  if (!isUri && alive(source).isAnimated && !onIos) {
    throw new Error('The drawable cannot be converted to a bitmap');
  }
  let size = {};
  const context = sharedObject({
    resize(asked) {
      size = asked;
      return alive(context);
    },
    async renderAsync() {
      alive(context);
      const { width, height, label } = isUri ? decode(source) : source;
      const scale = size.width / width || size.height / height || 1;
      return renderedImage({
        label,
        width: size.width ?? Math.floor(width * scale),
        height: size.height ?? Math.floor(height * scale),
      });
    },
  });
  return context;
}

export const manipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
