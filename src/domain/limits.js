export const SUMMER_COUNT = 18;
export const MAX_INTENTIONS = 12;
export const isSummerFull = (intentions) => intentions.length >= MAX_INTENTIONS;
export const KEPT_PHOTO = { maxEdge: 2048, quality: 0.85 };

/** The longest text of each field, in Unicode code points after trimming. */
export const MAX_LENGTH = {
  firstName: 40,
  text: 80,
  memoryTitle: 60,
  memoryStory: 2000,
  title: 60,
  note: 500,
  dedication: 500,
};
