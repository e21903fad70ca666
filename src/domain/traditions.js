import { foldText } from './search';

/** The texts that the parent wrote for a child's summers before `year`: the most repeated first. */
export function traditionsBefore({ summers, intentions }, childId, year) {
  const earlier = new Map(
    summers
      .filter((summer) => summer.childId === childId && summer.seasonYear < year)
      .map((summer) => [summer.id, summer.seasonYear]),
  );
  const newestFirst = intentions
    .filter((intention) => !intention.fromSuggestion && earlier.has(intention.summerId))
    .sort((a, b) => earlier.get(b.summerId) - earlier.get(a.summerId) || a.order - b.order);

  const traditions = new Map();
  for (const { text } of newestFirst) {
    const tradition = traditions.get(foldText(text)) ?? { text, times: 0 };
    traditions.set(foldText(text), { ...tradition, times: tradition.times + 1 });
  }
  return [...traditions.values()].sort((a, b) => b.times - a.times).map(({ text }) => text);
}
