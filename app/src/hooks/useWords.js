import { createContext, use } from 'react';

export const WordsContext = createContext(null);

/** `t` for strings and `format` for times, in the current language. */
export const useWords = () => use(WordsContext);
