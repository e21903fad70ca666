/** Each language in its own name. Its texts are evaluated only once it is chosen. */
export const LANGUAGES = {
  en: { name: 'English', texts: () => require('./locales/en.json') },
  es: { name: 'Español', texts: () => require('./locales/es.json') },
  fr: { name: 'Français', texts: () => require('./locales/fr.json') },
  it: { name: 'Italiano', texts: () => require('./locales/it.json') },
  ja: { name: '日本語', texts: () => require('./locales/ja.json') },
  'pt-BR': { name: 'Português (Brasil)', texts: () => require('./locales/pt-BR.json') },
};

export const LANGUAGE_SETTINGS = ['system', ...Object.keys(LANGUAGES)];

const baseOf = (tag) => tag.split('-')[0];

const supported = (locale) =>
  Object.keys(LANGUAGES).find((language) => baseOf(language) === locale.languageCode);

/**
 * The language of the texts, and the tag that formats dates, from the Language setting and the
 * phone's locales in order of preference.
 */
export function resolveLocale(setting, locales) {
  const language = setting === 'system' ? (locales.map(supported).find(Boolean) ?? 'en') : setting;
  const nearest = locales.find((locale) => supported(locale) === language) ?? locales[0];
  const region = nearest?.regionCode;
  return { language, tag: region ? `${baseOf(language)}-${region}` : language };
}
