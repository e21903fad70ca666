// What lies outside the app: the photo library, the disk and the system.

/** A JPEG for the picker: `color`, with a white corner at the top left. */
export async function drawPhoto(page, { width = 800, height = 600, color = 'teal' } = {}) {
  const dataUrl = await page.evaluate(
    ({ color, ...size }) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const pen = canvas.getContext('2d');
      pen.fillStyle = color;
      pen.fillRect(0, 0, size.width, size.height);
      pen.fillStyle = 'white';
      pen.fillRect(0, 0, size.width / 4, size.height / 4);
      return canvas.toDataURL('image/jpeg');
    },
    { width, height, color },
  );
  return {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
}

/** The bytes of each file in one of the app's folders. */
export async function filesIn(page, folderName) {
  const files = await page.evaluate(async (name) => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle(name, { create: true });
    const reads = (await Array.fromAsync(folder.values())).map(async (handle) =>
      (await (await handle.getFile()).bytes()).toBase64(),
    );
    // The app may remove a file while it is being read.
    return (await Promise.allSettled(reads)).flatMap(({ value }) => value ?? []);
  }, folderName);
  return files.map((base64) => Buffer.from(base64, 'base64'));
}

export const photoFiles = (page) => filesIn(page, 'photos');

export const storedValues = (page) => page.evaluate(() => ({ ...localStorage }));

export const storedText = async (page) => Object.values(await storedValues(page)).join('');

/** Leaves no room for records. Returns the function that frees it again. */
export async function fillDisk(page) {
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
      } catch {
        continue;
      }
    }
  });
  return () => page.evaluate(() => localStorage.removeItem('filler'));
}

/** `state` is 'hidden' for the background, or 'visible'. */
export const moveAppTo = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

/** Makes every write of a file wait. Returns the function that lets them through. */
export async function holdWrites(page) {
  const release = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers();
    const { createWritable } = FileSystemFileHandle.prototype;
    FileSystemFileHandle.prototype.createWritable = function slowly() {
      return promise.then(() => createWritable.call(this));
    };
    return resolve;
  });
  return () => release.evaluate((resolve) => resolve());
}

/** From the next launch on, the stored records cannot be read. */
export const breakReads = (page) =>
  page.addInitScript(() => {
    Object.defineProperty(Storage.prototype, 'length', {
      get() {
        throw new Error('The disk did not answer.');
      },
    });
  });

/** Ends the app, and stays where its storage can be reached. */
export async function closeApp(page) {
  const body = '<link rel="icon" href="data:,">';
  await page.route('/closed', (route) => route.fulfill({ contentType: 'text/html', body }));
  await page.goto('/closed');
}
