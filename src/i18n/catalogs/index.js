import { clamp } from '../../utils/lists';
import milestoneIdeas from './milestoneIdeas.json';
import suggestions from './suggestions.json';

// Keys are stored in journals and backups: reword a text freely, but never rename or reuse its key.
const CATALOGS = {
  suggestions: { entries: suggestions, oldestAge: 17 },
  milestoneIdeas: { entries: milestoneIdeas, oldestAge: 18 },
};

const TEXTS = {
  en: () => require('./texts/en.json'),
  es: () => require('./texts/es.json'),
  fr: () => require('./texts/fr.json'),
  it: () => require('./texts/it.json'),
  ja: () => require('./texts/ja.json'),
  'pt-BR': () => require('./texts/pt-BR.json'),
};

const spanInMonths = ({ minAge, maxAge }) => (maxAge + 1 - minAge) * 12;

const bestMonth = (entry) => entry.typicalMonth ?? entry.minAge * 12 + spanInMonths(entry) / 2;

function closestFirst(catalog, language, ageInMonths) {
  const { entries, oldestAge } = CATALOGS[catalog];
  const texts = TEXTS[language]()[catalog];
  // A child born in midsummer is less than zero months old at that summer's start.
  const age = clamp(Math.floor(ageInMonths / 12), 0, oldestAge);
  const distance = (entry) => Math.abs(bestMonth(entry) - ageInMonths);

  return entries
    .filter((entry) => entry.minAge <= age && age <= entry.maxAge)
    .filter((entry) => !entry.language || entry.language === language)
    .sort((a, b) => distance(a) - distance(b) || spanInMonths(a) - spanInMonths(b))
    .map(({ key }) => ({ key, text: texts[key] }));
}

/** Things to do, as `{ key, text }`, for the age at the summer's start. The best fit is first. */
export const suggestionsFor = (language, ageInMonths) =>
  closestFirst('suggestions', language, ageInMonths);

/** Milestone titles, as `{ key, text }`, for the age on the day. The best fit is first. */
export const milestoneIdeasFor = (language, ageInMonths) =>
  closestFirst('milestoneIdeas', language, ageInMonths);
