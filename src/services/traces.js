export async function emptyFolder(folder) {
  for (const name of await folder.list()) await folder.remove(name);
}

/** Shared files, and the copies that pickers leave. The next launch retries any that resist. */
export async function clearTemporaryFiles({ device, journal }, ...alsoClearing) {
  const results = await Promise.allSettled([
    emptyFolder(device.files.outbox),
    device.files.clearLeftovers(),
    ...alsoClearing,
  ]);
  if (results.some(({ status }) => status === 'rejected')) {
    journal.store.setState({ upkeepFailed: true });
  }
}

/** After a deletion is committed, removes every other place where what went may live on. */
export async function removeTraces(app) {
  await app.journal.settle();
  await clearTemporaryFiles(app, app.device.photos.clearCache());
}
