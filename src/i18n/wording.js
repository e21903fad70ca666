import 'intl-pluralrules'; // Hermes has none of its own.
import { createInstance } from 'i18next';
import { LANGUAGES } from './languages';

/** Formats calendar days. Making an Intl format is slow, so it waits for its first use. */
function dayFormat({ tag, t }, options) {
  let format;
  return (day) => {
    format ??= new Intl.DateTimeFormat(`${tag}-u-ca-gregory`, { ...options, timeZone: 'UTC' });
    // Intl writes "1 juin" where French writes "1er juin".
    return format
      .format(new Date(`${day}T12:00:00Z`))
      .replace(/^1(?=\s)/, () => t('common.firstOfMonth'));
  };
}

/** All that the app needs to speak one language: `t`, and dates and lists in the manner of `tag`. */
export function createWording({ language, tag }) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation: LANGUAGES[language].texts() } },
    fallbackLng: false,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  const t = i18n.getFixedT(language);

  return {
    i18n,
    t,
    language,
    tag,
    longDay: dayFormat({ tag, t }, { year: 'numeric', month: 'long', day: 'numeric' }),
    monthDay: dayFormat({ tag, t }, { month: 'long', day: 'numeric' }),
    list: (items) => items.join(t('common.listSeparator')),
  };
}
