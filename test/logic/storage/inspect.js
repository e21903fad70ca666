import { makeJpeg } from '../../support/fakePhone';

export const stateOf = (app) => app.journal.store.getState();

export const childNamed = (app, name) =>
  stateOf(app).children.find((child) => child.firstName === name);

/** The label that `makeJpeg` gave the photo, provided that the file is there and whole. */
function labelOf(phone, name) {
  if (!name) return name;
  const bytes = phone.files('photos')[name];
  const label = bytes && /<photo (.*?)>/.exec(bytes.toString())?.[1];
  return label && bytes.equals(makeJpeg(label)) ? label : `MISSING OR BROKEN ${name}`;
}

const keyed = (records, entryOf) => Object.fromEntries(records.map(entryOf));

/** The journal as its parent knows it: by names and years, with no id, stamp or file name. */
export function journalOn(phone, app) {
  const { settings, children, summers, intentions, milestones, drafts } = stateOf(app);
  const summerEntry = ({ id, seasonYear, memoryTitle, memoryStory, photoPath }) => [
    seasonYear,
    {
      memoryTitle,
      memoryStory,
      photo: labelOf(phone, photoPath),
      intentions: intentions
        .filter(({ summerId }) => summerId === id)
        .map(({ text, done }) => ({ text, done })),
    },
  ];
  const draftEntry = ({ id, childId, values: { photoPath, ...typed } }) => [
    id.replace(childId, '').trim(),
    photoPath === undefined ? typed : { ...typed, photo: labelOf(phone, photoPath) },
  ];
  return {
    hemisphere: settings.hemisphere,
    children: children.map(({ id, firstName, birthDate, color }) => {
      const own = (records) => records.filter(({ childId }) => childId === id);
      return {
        firstName,
        birthDate,
        color,
        summers: keyed(own(summers), summerEntry),
        milestones: own(milestones).map(({ date, title, note }) => ({ date, title, note })),
        drafts: keyed(own(drafts), draftEntry),
      };
    }),
  };
}

/** What a safety copy holds of a journal. */
export const withoutDrafts = (journal) => ({
  ...journal,
  children: journal.children.map((child) => ({ ...child, drafts: {} })),
});

/** Every key and file that the open journal does not need. */
export function straysOn(phone, app) {
  const { journalId, children, summers, drafts } = stateOf(app);
  const keys = phone.keys();
  const pointer = `sunkept:${journalId}:pointer`;
  const { documents = {} } = JSON.parse(keys[pointer] ?? '{}');
  const isLive = (key) => {
    const [, id, collection, revision, piece] = key.split(':');
    const stored = id === journalId && documents[collection];
    return stored && stored.revision === Number(revision) && Number(piece) <= stored.pieces;
  };
  const needed = [
    pointer,
    ...[...summers, ...drafts.map(({ values }) => values)].map((one) => `photos/${one.photoPath}`),
    children.length && `safety/${Object.keys(phone.files('safety')).at(-1)}`,
  ];
  return [...Object.keys(keys), ...Object.keys(phone.files())].filter(
    (place) => !needed.includes(place) && !isLive(place),
  );
}

export const imageOf = (phone) => ({ keys: phone.keys(), files: phone.files() });

export function loadImage(phone, { keys, files }) {
  for (const [key, value] of Object.entries(keys)) phone.setKey(key, value);
  for (const [path, bytes] of Object.entries(files)) phone.setFile(path, bytes);
  return phone;
}
