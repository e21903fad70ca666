import { mergeUnasked } from '../domain/merge/unasked';
import { familyRecords, photosIn } from '../domain/records';
import { createPace } from './pace';
import { surveyPhotos } from './backup/surveyPhotos';
import { removeTraces } from './traces';

/** Adopting a journal has the upkeep remove its keys, its safety copy and its unused photos. */
function adopting({ adopted }, ids) {
  const all = [...new Set([...adopted, ...ids])];
  return all.length === adopted.length ? adopted : all;
}

async function dropAdopted(app) {
  app.journal.store.setState(({ setAside, adopted }) => ({
    setAside: setAside.filter(({ id }) => !adopted.includes(id)),
  }));
  await removeTraces(app);
}

const withPhotosAmong = (names, copy) => ({
  ...copy,
  summers: copy.summers.map((summer) =>
    names.has(summer.photoPath) ? summer : { ...summer, photoPath: null },
  ),
});

/** Merges the safety copy of each set-aside journal into the open one, keeping every memory. */
export async function restoreSetAside(app) {
  const { journal, device } = app;
  const before = journal.store.getState();
  const entries = before.setAside.filter(({ copy }) => copy);
  // A journal that adopted another holds all that the parent wanted of it.
  const superseded = entries.flatMap(({ copy }) => copy.adopted);
  const present = new Set(await device.files.photos.list());
  const copies = entries
    .filter(({ id }) => !superseded.includes(id))
    .map(({ id, copy }) => ({ id, ...withPhotosAmong(present, copy) }));
  const names = [before, ...copies].flatMap((records) => photosIn(records));
  const { isSamePhoto } = await surveyPhotos(device.files, names, createPace());

  await journal.change((state) => ({
    ...copies
      .filter(({ id }) => !state.adopted.includes(id))
      .reduce((records, copy) => mergeUnasked(records, copy, isSamePhoto), familyRecords(state)),
    adopted: adopting(state, [...entries.map(({ id }) => id), ...superseded]),
  }));
  await dropAdopted(app);
}

/** Erases one entry of `setAside`, with the journals that it had adopted. */
export async function eraseSetAside(app, { id, copy }) {
  await app.journal.change((state) => ({
    adopted: adopting(state, [id, ...(copy?.adopted ?? [])]),
  }));
  await dropAdopted(app);
}
