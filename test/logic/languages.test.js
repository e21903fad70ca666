import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import appConfig from '../../app.json';
import { HEMISPHERES } from '../../src/domain/calendar';
import { milestoneCaption } from '../../src/domain/captions';
import { LANGUAGES, resolveLocale } from '../../src/i18n/languages';
import { createWording } from '../../src/i18n/wording';
import { PAPERS } from '../../src/services/print/paper';
import { range } from '../../src/utils/lists';
import { CHILD_COLORS } from '../../src/utils/tokens';

const ALL = Object.keys(LANGUAGES);
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );

const entriesOf = (language) => flatten(LANGUAGES[language].texts());
const keysOf = (language) => entriesOf(language).map(([key]) => key);
const stemOf = (key) => key.replace(PLURAL_SUFFIX, '');
const placeholdersIn = (text) => [...text.matchAll(/{{(.*?)}}/g)].map(([, name]) => name).sort();
const matching = (language, pattern) =>
  entriesOf(language).filter(([, text]) => pattern.test(text));
const wordingOf = (language) => createWording({ language, tag: language });
const withPlainSpaces = (text) => text.replaceAll('\u00a0', ' ');

const ENGLISH = Object.fromEntries(entriesOf('en'));
const STEMS = [...new Set(keysOf('en').map(stemOf))];

// Words that would give the child or the parent a gender. \b knows only ASCII letters.
const whole = ({ source }) => new RegExp(`(?<!\\p{L})(${source})(?!\\p{L})`, 'iu');
const GENDERED = {
  en: whole(/s?he|him|his|hers?|(boy|girl|son|daughter|mom|dad|mother|father)s?/),
  es: whole(
    /(nacid|niñ|hij|chic|junt|bienvenid|nosotr)[oa]s?|(el|la|una?) (peque|bebé)|él|ella|sola/,
  ),
  fr: whole(/(né|âgé|seul|prêt)e?s?|(garçon|fille)s?|fils|maman|papa|êtes-vous sûre?/),
  it: whole(/(nat|bambin|bimb|ragazz|benvenut)[oaie]|figli[oae]?|da sol[oa]|sei sicur[oa]|lui|lei/),
  ja: /息子|娘|男の子|女の子|彼|ちゃん|くん|ママ|パパ/,
  'pt-BR': whole(/(nascid|sozinh|menin|filh|junt|bem-vind|obrigad)[oa]s?|d?el[ea]s?|mãe|pai/),
};

const AGES = {
  en: { years: ['Age 0', 'Age 1', 'Age 2'], sevenMonths: 'January 8, 2027 · 7 months' },
  es: { years: ['Menos de 1 año', '1 año', '2 años'], sevenMonths: '8 de enero de 2027 · 7 meses' },
  fr: { years: ['Moins d’un an', '1 an', '2 ans'], sevenMonths: '8 janvier 2027 · 7 mois' },
  it: { years: ['Meno di 1 anno', '1 anno', '2 anni'], sevenMonths: '8 gennaio 2027 · 7 mesi' },
  ja: { years: ['0歳', '1歳', '2歳'], sevenMonths: '2027年1月8日・生後7か月' },
  'pt-BR': {
    years: ['Menos de 1 ano', '1 ano', '2 anos'],
    sevenMonths: '8 de janeiro de 2027 · 7 meses',
  },
};

describe.each(ALL)('the interface in %s', (language) => {
  test('has the keys of English, in the plural forms that its own rules need', () => {
    const rules = new Intl.PluralRules(language);
    const forms = range(0, 200).map((count) => rules.select(count));
    const needed = keysOf('en').flatMap((key) =>
      /_(one|other)$/.test(key) ? forms.map((form) => `${stemOf(key)}_${form}`) : key,
    );
    expect(keysOf(language).sort()).toEqual([...new Set(needed)].sort());
  });

  test('has the placeholders of English, though zero may be put in words', () => {
    const named = (key, text) =>
      placeholdersIn(text).filter((name) => name !== 'count' || !key.endsWith('_zero'));
    const english = (key) => ENGLISH[key] ?? ENGLISH[`${stemOf(key)}_other`];
    expect(entriesOf(language).map(([key, text]) => [key, named(key, text)])).toEqual(
      keysOf(language).map((key) => [key, named(key, english(key))]),
    );
  });

  test('has no blank text and no stray space', () => {
    const untidy = matching(language, /^$|^\s|\s\s|\s$/);
    expect(untidy.filter(([key]) => key !== 'common.listSeparator')).toEqual([]);
  });

  test('gives nobody a gender', () => {
    expect(matching(language, GENDERED[language])).toEqual([]);
  });

  test('calls a child born on 8 June seven months old on 8 January', () => {
    const days = { birthDate: '2026-06-08', date: '2027-01-08' };
    const caption = milestoneCaption(wordingOf(language), days);
    expect(withPlainSpaces(caption)).toBe(AGES[language].sevenMonths);
  });

  test.each(["D'Arcy <b>{{name}}</b> $t(x)", '{{year}}', '{{local}}', '$&', '$t(common.save)'])(
    'shows %s as it was typed',
    (typed) => {
      const { t } = wordingOf(language);
      const typedNames = ['name', 'names', 'title', 'text', 'incoming', 'local'];
      const values = { year: 2025, ...Object.fromEntries(typedNames.map((name) => [name, typed])) };
      const taking = matching(language, new RegExp(`{{(${typedNames.join('|')})}}`));

      expect(taking).not.toEqual([]);
      expect(taking.map(([key]) => t(key, values))).toEqual(
        taking.map(([, text]) => text.replace(/{{(\w+)}}/g, (_, name) => values[name])),
      );
    },
  );

  test('is declared to the system, with the permission texts', () => {
    const { locales, plugins } = appConfig.expo;
    const [, { supportedLocales }] = plugins.find(([name]) => name === 'expo-localization');
    const systemKeys = (tag) => flatten(require(`../../${locales[tag]}`)).map(([key]) => key);
    expect(supportedLocales).toContain(language);
    expect(systemKeys(language)).toEqual(systemKeys('en'));
  });
});

describe('each language’s own rules', () => {
  test.each(ALL.slice(1))('%s has no straight quotes and no English sentence', (language) => {
    expect(matching(language, /['"]/)).toEqual([]);
    const sentences = matching(language, /[a-z] [a-z]/i);
    expect(sentences.filter(([key, text]) => text === ENGLISH[key])).toEqual([]);
  });

  test('French puts no word that elides before a name', () => {
    const trap = /(?<!\p{L})([cdjlmnst]e|la|\p{L}*que)\s\{\{(name|incoming|local|title|text)/iu;
    expect(matching('fr', trap)).toEqual([]);
  });

  test('French has a no-break space before : ; ? ! and inside « »', () => {
    expect(matching('fr', /(?<!\u00a0)[:;?!»]|«(?!\u00a0)/)).toEqual([]);
  });

  test('Portuguese puts no article before a name', () => {
    expect(
      matching('pt-BR', whole(/([dn]?[oa]|ao|à|pel[oa]) \{\{(names?|incoming|local)/)),
    ).toEqual([]);
  });

  test('Italian puts no article before a date, since the 8th and 11th take another', () => {
    expect(matching('it', whole(/(il|d?al|[dn]el|sul) \{\{(date|start|end)/))).toEqual([]);
  });
});

describe('the keys in the source', () => {
  const source = ['app', 'src']
    .map((folder) => path.join(__dirname, '../..', folder))
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((file) => path.join(folder, file)),
    )
    .filter((file) => file.endsWith('.js'))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');

  // A key is written out, as 'book.next', or as a template, as `child.colors.${name}`.
  const features = Object.keys(LANGUAGES.en.texts()).join('|');
  const written = source.match(new RegExp(`(?<=['"\`])(${features})\\.[\\w.\${}]+(?=['"\`])`, 'g'));
  const uses = [...new Set(written)].map(
    (key) => new RegExp(`^${key.replace(/\${.*?}/g, '\\w+').replaceAll('.', '\\.')}$`),
  );

  test('every key is used', () => {
    expect(STEMS.filter((key) => !uses.some((use) => use.test(key)))).toEqual([]);
  });

  test('every key that is used exists', () => {
    expect(uses.filter((use) => !STEMS.some((key) => use.test(key)))).toEqual([]);
  });

  test.each([
    ['child.colors', Object.keys(CHILD_COLORS)],
    ['print.papers', Object.keys(PAPERS)],
    ['settings.hemispheres', HEMISPHERES],
    ['settings.seasons', HEMISPHERES],
  ])('%s names every choice', (group, choices) => {
    expect(STEMS.filter((key) => key.startsWith(`${group}.`)).sort()).toEqual(
      choices.map((choice) => `${group}.${choice}`).sort(),
    );
  });
});

describe('the choice of language and date format', () => {
  const phoneIn = (tags) =>
    tags.map((tag) => {
      const [languageCode, regionCode = null] = tag.split('-');
      return { languageTag: tag, languageCode, regionCode };
    });

  test.each([
    ['system', ['en-US'], 'en', 'July 9, 2025'],
    ['system', ['en-GB'], 'en', '9 July 2025'],
    ['system', ['pt-PT'], 'pt-BR', '9 de julho de 2025'],
    ['system', ['es-419', 'en-US'], 'es', '9 de julio de 2025'],
    ['system', ['de-CH', 'it-CH', 'fr-CH'], 'it', '9 luglio 2025'],
    ['system', ['ko-KR'], 'en', 'July 9, 2025'],
    ['system', ['ja'], 'ja', '2025年7月9日'],
    ['system', [], 'en', 'July 9, 2025'],
    ['fr', ['en-US'], 'fr', '9 juillet 2025'],
    ['ja', ['th-TH'], 'ja', '2025年7月9日'],
    ['en', ['es-US', 'en-GB'], 'en', '9 July 2025'],
  ])('%s on a phone in %j is %s, with %s', (setting, tags, language, date) => {
    const wording = createWording(resolveLocale(setting, phoneIn(tags)));
    expect([wording.language, wording.longDay('2025-07-09')]).toEqual([language, date]);
  });
});

describe('with only the parts of Intl that Hermes has', () => {
  const fullIntl = Intl;
  let onHermes;

  beforeAll(() => {
    const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = fullIntl;
    global.Intl = { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales };
    jest.isolateModules(() => {
      onHermes = require('../../src/i18n/wording');
    });
  });

  afterAll(() => {
    global.Intl = fullIntl;
  });

  test.each(ALL)('%s counts years and everything else', (language) => {
    const { t } = onHermes.createWording({ language, tag: language });
    const years = [0, 1, 2].map((count) => withPlainSpaces(t('age.label', { count })));
    expect(years).toEqual(AGES[language].years);

    const rules = new fullIntl.PluralRules(language);
    const texts = Object.fromEntries(entriesOf(language));
    for (const key of STEMS.filter((stem) => `${stem}_other` in texts)) {
      for (const count of [1, 2, 11, 21, 1200]) {
        const form = texts[`${key}_${rules.select(count)}`];
        expect(t(key, { count })).toBe(form.replace('{{count}}', count));
      }
    }
  });
});
