// A phone's screen reader works out the language of each text by itself.
export const announceLanguage = () => {};
