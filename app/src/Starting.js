import { useEffect, useState } from 'react';
import styled from 'styled-components/native';
import { languageFor, wordsIn } from './i18n';

const SPINNER_AFTER_MS = 500;

const Spinner = styled.ActivityIndicator({ flex: 1 });

/** Storage usually opens so soon that a spinner would only flash, and hold up the calendar. */
export function Starting() {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SPINNER_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isSlow) return null;
  return <Spinner aria-label={wordsIn(languageFor(null)).t('common.loading')} size="large" />;
}
