import { replaceWithBackup } from '../../../../src/services/backup/importBackup';
import { deleteChild, selectChild, updateChild } from '../../../../src/services/children';
import { draftIds, dropDraft, keepDraft } from '../../../../src/services/drafts';
import {
  addIntention,
  removeIntention,
  toggleIntention,
} from '../../../../src/services/intentions';
import { choosePhoto, removePhoto, saveMemory } from '../../../../src/services/memories';
import { removeMilestone, saveMilestone } from '../../../../src/services/milestones';
import { changeSettings } from '../../../../src/services/settings';
import { makeJpeg } from '../../../support/fakePhone';
import { addChildNamed, importBackup, pickBackup } from '../family';
import { stateOf, withoutDrafts } from '../inspect';

// The model is a journal in the shape of `journalOn`. Each edit has `run`, which asks the app, and
// `apply`, which changes the model by rules of its own or returns the refusal that is due.

const GONE = 'errors.gone';
const FULL = 'intentions.full';

export const clone = (model) => JSON.parse(JSON.stringify(model));

const childIn = (model, { firstName }) => model.children.find((one) => one.firstName === firstName);
const summerIn = (child, year) =>
  (child.summers[year] ??= { memoryTitle: '', memoryStory: '', photo: null, intentions: [] });
const take = (list, entry) => list.splice(list.indexOf(entry), 1)[0];

const onChild = (child, change) => (model) =>
  childIn(model, child) ? change(childIn(model, child), model) : GONE;

const onDraft =
  ({ child, year }, values) =>
  (model) => {
    const drafts = childIn(model, child)?.drafts ?? {};
    if (values) drafts[`memory ${year}`] = { ...drafts[`memory ${year}`], ...values };
    else delete drafts[`memory ${year}`];
  };

/** Picks one of the child's intentions or milestones, which are known by a `field` that stays. */
const withEntry = (list, field, listIn, makeEdit) => (scene) => {
  const picked = scene.pick(listIn(scene.child, scene.year));
  if (!picked) return null;
  const isIt = (entry) => entry[field] === picked[field];
  const onList = (change) => onChild(scene.child, (child) => change(listIn(child, scene.year)));
  const onEntry = (change) =>
    onList((all) => (all.some(isIt) ? change(all.find(isIt), all) : GONE));
  return makeEdit({ ...scene, record: stateOf(scene.app)[list].find(isIt), onList, onEntry });
};
const withIntention = (makeEdit) =>
  withEntry('intentions', 'text', (child, year) => child.summers[year]?.intentions ?? [], makeEdit);
const withMilestone = (makeEdit) =>
  withEntry('milestones', 'title', (child) => child.milestones, makeEdit);

const removing =
  (remove, limit) =>
  ({ app, record, onList, onEntry, undos }) => {
    let removed;
    const putBack = onList((all) => (all.length >= limit ? FULL : void all.push(clone(removed))));
    return {
      run: async () => undos.push({ run: await remove(app, record.id), apply: putBack }),
      apply: onEntry((entry, all) => void (removed = take(all, entry))),
    };
  };

/** Edits that take their turn the moment they are asked for, so that several can overlap. */
export const EDITS = {
  addChild: ({ app, model, word }) =>
    model.children.length < 3 && {
      run: () => addChildNamed(app, word),
      apply({ children }) {
        const child = { firstName: word, birthDate: '2020-03-10', color: 'sky' };
        children.push({ ...child, summers: {}, milestones: [], drafts: {} });
      },
    },
  changeBirthDate: ({ app, child, childId, year }) => ({
    run: () => updateChild(app, childId, { ...child, birthDate: `${year - 1}-10-05` }),
    apply: onChild(child, (it) => void (it.birthDate = `${year - 1}-10-05`)),
  }),
  deleteChild: ({ app, child, childId, chance }) =>
    chance(0.04) && {
      run: () => deleteChild(app, childId, child.firstName),
      apply: onChild(child, (it, model) => void take(model.children, it)),
    },
  selectChild: ({ app, childId }) => ({ run: () => selectChild(app, childId), apply() {} }),
  changeHemisphere({ app, pick }) {
    const hemisphere = pick(['north', 'south']);
    return {
      run: () => changeSettings(app, { hemisphere }),
      apply: (model) => void (model.hemisphere = hemisphere),
    };
  },
  typeStory: ({ app, child, childId, year, story }) => ({
    run: () => keepDraft(app, { id: draftIds.memory(childId, year), childId, values: { story } }),
    apply: onDraft({ child, year }, { story }),
  }),
  removePhoto: ({ app, child, childId, year }) => ({
    run: () => removePhoto(app, { childId, year }),
    apply: onDraft({ child, year }, { photo: null }),
  }),
  discardDraft: ({ app, child, childId, year }) => ({
    run: () => dropDraft(app, draftIds.memory(childId, year)),
    apply: onDraft({ child, year }, null),
  }),
  saveMemory: ({ app, child, childId, year, word, story }) => ({
    run: () => saveMemory(app, { childId, year, memoryTitle: ` ${word} `, memoryStory: story }),
    apply: onChild(child, (it) => {
      const summer = summerIn(it, year);
      const { photo = summer.photo } = it.drafts[`memory ${year}`] ?? {};
      Object.assign(summer, { memoryTitle: word, memoryStory: story, photo });
      delete it.drafts[`memory ${year}`];
    }),
  }),
  addIntention: ({ app, child, childId, year, word }) => ({
    run: () => addIntention(app, { childId, year, text: word }),
    apply: onChild(child, (it) => {
      const { intentions } = summerIn(it, year);
      return intentions.length >= 12 ? FULL : void intentions.push({ text: word, done: false });
    }),
  }),
  toggleIntention: withIntention(({ app, record, onEntry }) => ({
    run: () => toggleIntention(app, record.id),
    apply: onEntry((intention) => void (intention.done = !intention.done)),
  })),
  removeIntention: withIntention(removing(removeIntention, 12)),
  addMilestone({ app, child, childId, word }) {
    const milestone = { date: '2025-01-01', title: word, note: child.firstName };
    return {
      run: () => saveMilestone(app, { childId, ...milestone }),
      apply: onChild(child, (it) => void it.milestones.push({ ...milestone })),
    };
  },
  editMilestone: withMilestone(({ app, record, word, onEntry }) => ({
    run: () => saveMilestone(app, { ...record, note: word }),
    apply: onEntry((milestone) => void (milestone.note = word)),
  })),
  removeMilestone: withMilestone(removing(removeMilestone, Infinity)),
  undo: ({ undos }) => undos.pop(),
};

/** It commits only after its file is written, so it comes last among overlapping edits. */
export const pickPhoto = ({ phone, app, child, childId, year, word }) => ({
  run() {
    phone.offerPhoto(makeJpeg(`${child.firstName} ${word}`));
    return choosePhoto(app, { childId, year });
  },
  apply: onDraft({ child, year }, { photo: `${child.firstName} ${word}` }),
});

export async function replaceAll({ phone, app }, backup) {
  const uri = await pickBackup(phone, app, backup.bytes);
  return {
    run: () => importBackup(app, uri, replaceWithBackup),
    apply: (model) => void Object.assign(model, clone(withoutDrafts(backup.model))),
  };
}
