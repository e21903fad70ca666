import { milestoneIdeasFor, suggestionsFor } from '../../src/i18n/catalogs';
import milestoneIdeas from '../../src/i18n/catalogs/milestoneIdeas.json';
import suggestions from '../../src/i18n/catalogs/suggestions.json';

const LANGUAGES = ['en', 'es', 'fr', 'it', 'ja', 'pt-BR'];

const CATALOGS = [
  {
    name: 'suggestions',
    entries: suggestions,
    listFor: suggestionsFor,
    total: 100,
    perAge: 15,
    oldestAge: 17,
    limit: 80,
  },
  {
    name: 'milestoneIdeas',
    entries: milestoneIdeas,
    listFor: milestoneIdeasFor,
    total: 140,
    perAge: 10,
    oldestAge: 18,
    limit: 60,
  },
];

// \b knows only ASCII letters.
const anyWord = (words) => new RegExp(`(?<!\\p{L})(${words.split(' ').join('|')})(?!\\p{L})`, 'iu');

const GENDERED = {
  en: anyWord('he she him his her himself herself boys? girls? sons? daughters?'),
  es: anyWord('(nacid|sol|solit|junt|amig|niñ|hij|sentad|descalz|nosotr)[oa]s? él ella'),
  fr: anyWord('(né|seul|ami)e?s? assis copains? copines? garçon fille fils il elle chacune?'),
  it: anyWord('(nat|amic|bambin|bimb|sedut|scalz)[oaie] sol[oai] figli[oae]? amiche lui lei'),
  ja: /息子|娘|男の子|女の子|彼/u,
  'pt-BR': anyWord('(nascid|sozinh|junt|amig|amiguinh|menin|filh|sentad|descalç)[oa]s? d?el[ea]'),
};

const RELATIVES = {
  en: anyWord('mom dad mother father parents? brothers? sisters? siblings? grand\\p{L}+'),
  es: anyWord('mamá papá madre padres? (herman|abuel)[oa]s?'),
  fr: anyWord('maman papa mère père parents? frères? sœurs? mamie papi'),
  it: anyWord('mamma papà madre padre genitori fratell[oi] sorell[ae] nonn[oaie]'),
  ja: /ママ|パパ|[母父兄姉弟妹]|おじい|おばあ/u,
  'pt-BR': anyWord('mãe mamãe pais? papai irmão?s? av[óô]s? vov[óô]'),
};

const INFINITIVE = {
  es: /^\p{L}*[aeií]r(le|nos)? /iu,
  fr: /^(Se |S’|Lui )?[\p{L}-]+(er|ir|re) /u,
  it: /^(Far|\p{L}+[aei]r(e|si)) /u,
  ja: /[うくぐすつぬぶむる]$/u,
  'pt-BR': /^(Se )?\p{L}*[aeiô]r /iu,
};

const upTo = (last) => Array.from({ length: last + 1 }, (_, number) => number);
const keysOf = (list) => list.map(({ key }) => key);
const repeatsIn = (list) => list.filter((item, position) => list.indexOf(item) !== position);
const textsOf = (language) => require(`../../src/i18n/catalogs/texts/${language}.json`);

function monthNames(language) {
  if (language === 'ja') return /[\d一二三四五六七八九十]月/u;
  const { format } = new Intl.DateTimeFormat(language, { month: 'long' });
  const names = upTo(11).map((month) => format(new Date(2025, month, 15)));
  return anyWord(names.join(' '));
}

describe.each(CATALOGS)('$name', ({ name, entries, listFor, total, perAge, oldestAge, limit }) => {
  test(`at least ${total} are shared by all languages`, () => {
    expect(entries.filter((entry) => !entry.language).length).toBeGreaterThanOrEqual(total);
  });

  test('keys are unique and in camel case', () => {
    expect(repeatsIn(keysOf(entries))).toEqual([]);
    expect(keysOf(entries).filter((key) => !/^[a-z][A-Za-z]+$/.test(key))).toEqual([]);
  });

  test('each is offered at some age in some language', () => {
    const offered = LANGUAGES.flatMap((language) =>
      upTo(oldestAge).flatMap((age) => keysOf(listFor(language, age * 12))),
    );
    expect(new Set(offered)).toEqual(new Set(keysOf(entries)));
  });

  test('a typical month is under two years and inside its age range', () => {
    const misplaced = entries.filter(
      ({ minAge, maxAge, typicalMonth }) =>
        typicalMonth < minAge * 12 || typicalMonth >= Math.min(maxAge + 1, 2) * 12,
    );
    expect(misplaced).toEqual([]);
  });

  describe.each(LANGUAGES)('in %s', (language) => {
    const textByKey = textsOf(language)[name];
    const texts = Object.values(textByKey);
    const matching = (pattern) => texts.filter((text) => pattern.test(text));

    test('the texts are those of the shared entries and a few of its own', () => {
      const own = entries.filter((entry) => entry.language === language);
      const shared = entries.filter((entry) => !entry.language);
      expect(own.length).toBeGreaterThanOrEqual(3);
      expect(Object.keys(textByKey).sort()).toEqual(keysOf([...shared, ...own]).sort());
    });

    test(`every age is offered ${perAge} or more, each with its text`, () => {
      const lists = upTo(oldestAge).map((age) => listFor(language, age * 12));
      expect(upTo(oldestAge).filter((age) => lists[age].length < perAge)).toEqual([]);
      expect(lists.flat().filter(({ key, text }) => !text || text !== textByKey[key])).toEqual([]);
    });

    test('no text appears twice', () => {
      expect(repeatsIn(texts)).toEqual([]);
    });

    test(`every text fits in ${limit} characters`, () => {
      expect(texts.filter((text) => [...text].length > limit)).toEqual([]);
    });

    test('no text has straight quotes, stray spaces or a full stop', () => {
      expect(matching(/['"]|^\s|\s\s|[\s.。]$/u)).toEqual([]);
    });

    test('no text names a month', () => {
      expect(matching(monthNames(language))).toEqual([]);
    });

    test('no text gives the child a gender or a relative', () => {
      expect(matching(GENDERED[language])).toEqual([]);
      expect(matching(RELATIVES[language])).toEqual([]);
    });
  });

  test.each(LANGUAGES.slice(1))('nothing in %s is left in English', (language) => {
    const english = Object.values(textsOf('en')[name]);
    const texts = Object.values(textsOf(language)[name]);
    expect(texts.filter((text) => english.includes(text))).toEqual([]);
  });
});

test.each(Object.keys(INFINITIVE))('suggestions in %s use the plain verb', (language) => {
  const texts = Object.values(textsOf(language).suggestions);
  expect(texts.filter((text) => !INFINITIVE[language].test(text))).toEqual([]);
});

describe('what comes first', () => {
  const ideasAt = (months, language = 'en') => keysOf(milestoneIdeasFor(language, months));

  test.each(LANGUAGES)(
    'first steps are far down at birth, and up at ten months (%s)',
    (language) => {
      expect(ideasAt(0, language).indexOf('firstSteps')).toBeGreaterThan(15);
      expect(ideasAt(10, language).slice(0, 5)).toContain('firstSteps');
    },
  );

  test('the first year unfolds month by month', () => {
    expect([2, 4, 7].map((months) => milestoneIdeasFor('en', months)[0])).toEqual([
      { key: 'firstSmile', text: 'First smile' },
      { key: 'firstLaugh', text: 'First laugh' },
      { key: 'firstTooth', text: 'First tooth' },
    ]);
  });

  test('without a typical month, the middle of the age range decides', () => {
    const pair = (months) => ideasAt(months).filter((key) => /^(lostTooth|wholeBook)$/.test(key));
    expect(pair(6 * 12)).toEqual(['lostTooth', 'wholeBook']);
    expect(pair(7 * 12 + 11)).toEqual(['wholeBook', 'lostTooth']);
    expect(ideasAt(10 * 12 + 6)[0]).toBe('tenthBirthday');
  });

  test('of two equally close, the narrower range leads', () => {
    expect(ideasAt(12).slice(0, 2)).toEqual(['firstBirthday', 'firstSteps']);
  });
});

describe('the ends of childhood', () => {
  test('a baby is offered no food, no water and no blanket fort', () => {
    const texts = suggestionsFor('en', 11).map(({ text }) => text);
    const risky = anyWord('eat taste fruit breakfast picnic water splash pool sand sleep fort');
    expect(texts.filter((text) => risky.test(text))).toEqual([]);
  });

  test('a child born after the summer began gets a newborn’s suggestions', () => {
    expect(suggestionsFor('en', -2)).toEqual(suggestionsFor('en', 0));
  });

  test('a 25-year-old gets the lists of the oldest age', () => {
    const keySet = (listFor, age) => new Set(keysOf(listFor('en', age * 12)));
    expect(keySet(milestoneIdeasFor, 25)).toEqual(keySet(milestoneIdeasFor, 18));
    expect(keySet(suggestionsFor, 25)).toEqual(keySet(suggestionsFor, 17));
    expect(keySet(milestoneIdeasFor, 25)).toContain('ownPlace');
  });
});
