import { readMemoryForm } from '../domain/forms';
import { KEPT_PHOTO } from '../domain/limits';
import { inspectPhoto } from '../domain/photoFormat';
import { findById, withoutId, withRecord } from '../utils/lists';
import { Refusal, refusingAs, writing } from '../utils/refusal';
import { draftIds, keepDraft } from './drafts';
import { edited, summerToEdit } from './editing';

const draftPhoto = (app, { childId, year }, photoPath) =>
  keepDraft(app, { id: draftIds.memory(childId, year), childId, values: { photoPath } });

/** The photo that the editor shows and Save keeps: the draft's choice, else the summer's own. */
export function photoBeingEdited(drafts, { childId, year }, summer) {
  const chosen = findById(drafts, draftIds.memory(childId, year))?.values.photoPath;
  return chosen === undefined ? (summer?.photoPath ?? null) : chosen;
}

/** Resizes the picture at `uri` into the app's folder, as the photo of the summer's draft. */
async function draftPhotoFrom(app, place, uri) {
  const { files, photos } = app.device;
  const lease = app.journal.leasePhotos();
  const temporary = [uri];
  try {
    const shrunk = await refusingAs('errors.notAPhoto', () => photos.shrink(uri, KEPT_PHOTO));
    temporary.push(shrunk.uri);
    const name = await lease.newName('jpg');
    await writing(async () => {
      await files.photos.copyIn(shrunk.uri, name);
      // On a full disk Android leaves half a JPEG and reports success.
      if (!inspectPhoto(await files.photos.readBase64(name))) throw new Refusal('errors.noSpace');
    });
    await draftPhoto(app, place, name);
  } finally {
    // The picker's copy holds the place where it was taken. The next launch retries a failure.
    await Promise.allSettled([lease.end(), ...temporary.map((copy) => files.discard(copy))]);
  }
}

export async function choosePhoto(app, place, onPicked) {
  const uri = await app.device.photos.pick();
  if (!uri) return;
  onPicked?.();
  await draftPhotoFrom(app, place, uri);
}

export const removePhoto = (app, place) => draftPhoto(app, place, null);

export const saveMemory = ({ journal, device }, { childId, year, ...values }) =>
  journal.change((state) => {
    const summer = summerToEdit(device, state, childId, year);
    const photoPath = photoBeingEdited(state.drafts, { childId, year }, summer);
    const saved = edited(summer, { ...readMemoryForm(values), photoPath });
    return {
      summers: saved === summer ? state.summers : withRecord(state.summers, saved),
      drafts: withoutId(state.drafts, draftIds.memory(childId, year)),
    };
  });
