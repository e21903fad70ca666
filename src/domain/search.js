import { hasMemory } from './memories';

// Letters and marks that Unicode does not decompose.
const PLAIN = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const MARKED = new RegExp(`[\\u0300-\\u036f${Object.keys(PLAIN).join('')}]`, 'g');

/** Drops case, Latin accents and character width. Composing again keeps が apart from か. */
export const foldText = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKED, (mark) => PLAIN[mark] ?? '')
    .normalize('NFC');

/** What can be searched: the memories of a child's open `summers`, then the chapters, newest first. */
export function searchIndex({ summers, chapters, calendar }) {
  const memories = summers
    .filter((summer) => hasMemory(summer) && calendar.isOpen(summer.seasonYear))
    .sort((a, b) => b.seasonYear - a.seasonYear)
    .map((memory) => ({
      id: `memory ${memory.id}`,
      memory,
      words: foldText(`${memory.memoryTitle}\n${memory.memoryStory}`),
    }));
  const milestones = [...chapters.values()]
    .flat()
    .reverse()
    .map((milestone) => ({
      id: milestone.id,
      milestone,
      words: foldText(`${milestone.title}\n${milestone.note}`),
    }));
  return [...memories, ...milestones];
}

/** The entries of `index` that hold every word of `query`. */
export function search(index, query) {
  const terms = foldText(query).split(/\s+/).filter(Boolean);
  return terms.length
    ? index.filter(({ words }) => terms.every((term) => words.includes(term)))
    : [];
}
