import { calendarFor } from './calendar';

export const BLANK_MEMORY = { memoryTitle: '', memoryStory: '', photoPath: null };

export const memoryOf = ({ memoryTitle, memoryStory, photoPath } = BLANK_MEMORY) => ({
  memoryTitle,
  memoryStory,
  photoPath,
});

export const hasMemory = (summer) =>
  Boolean(summer && (summer.memoryTitle || summer.memoryStory || summer.photoPath));

export const seasonKey = (childId, seasonYear) => `${seasonYear} ${childId}`;

export const findSummer = (summers, childId, year) =>
  summers.find((summer) => summer.childId === childId && summer.seasonYear === year);

function hiddenMemories({ children, summers, settings }, today) {
  const calendars = new Map(
    children.map((child) => [child.id, calendarFor(child.birthDate, settings.hemisphere, today)]),
  );
  return summers.filter(
    (summer) => hasMemory(summer) && !calendars.get(summer.childId).isOpen(summer.seasonYear),
  );
}

/** How many memories are out of sight in the records `after` that were not so `before`. */
export function countNewlyHidden(before, after, today) {
  const already = new Set(hiddenMemories(before, today).map((summer) => summer.id));
  return hiddenMemories(after, today).filter((summer) => !already.has(summer.id)).length;
}
