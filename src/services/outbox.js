import { Refusal, refusingAs, writing } from '../utils/refusal';
import { emptyFolder } from './traces';

/**
 * Has `write(folder)` make a file in the cache, then opens the share sheet with it. The file goes
 * as soon as nothing can be reading it: on Android, not before the next launch or the next file.
 */
export async function shareFile({ device }, { name, mimeType, write }) {
  const { outbox } = device.files;
  let outcome;
  try {
    await writing(async () => {
      await emptyFolder(outbox);
      await write(outbox);
    });
    outcome = await refusingAs('errors.cannotShare', () =>
      device.share(outbox.uri(name), { name, mimeType }),
    );
    if (outcome === 'unavailable') throw new Refusal('errors.cannotShare');
  } finally {
    // A file that resists must not hide how sharing went. The next launch tries it again.
    if (outcome !== 'handedOver') await Promise.allSettled([outbox.remove(name)]);
  }
}
