/** Tells screen readers and translators which language the page is in. */
export const announceLanguage = (language) =>
  document.documentElement.setAttribute('lang', language);
