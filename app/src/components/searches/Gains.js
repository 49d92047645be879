// What stands beside a list that is sorted by price benefit.
import { gainInWords, shortWon } from '@aptcal/core';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import { selectFreshness } from '../../store/content';
import { loadGains, selectGains } from '../../store/searches';
import { Note, PageColumn, Row } from '../common';
import { TextButton } from './TextButton';

/** Loads the estimates, again with each refresh of the content, and says how that went. */
export function GainsStatus() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const { state } = useSelector(selectGains);
  const { updatedAt } = useSelector(selectFreshness);
  useEffect(() => void dispatch(loadGains()), [dispatch, updatedAt]);
  const hasFailed = state === 'failed';
  return (
    <Row $spread>
      <Note $color={hasFailed ? 'danger' : 'muted'}>{t(`searches.benefit.${state}`)}</Note>
      {hasFailed && <TextButton label={t('common.retry')} onPress={() => dispatch(loadGains())} />}
    </Row>
  );
}

/** The figure that put the row below it in its place. */
export function GainCaption({ complexId }) {
  const { t } = useWords();
  const gain = useSelector((state) => selectGains(state).byComplex[complexId] ?? null);
  if (gain === null) return null;
  const { direction, gap } = gainInWords(gain);
  return (
    <PageColumn $above="none" $below="xs">
      <Note $bold $color={direction === 'below' ? 'link' : 'body'}>
        {t(`searches.benefit.${direction}`, { amount: shortWon(gap) })}
      </Note>
    </PageColumn>
  );
}
