import { keyTerms } from '@aptcal/core';
import styled from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
import { Body, Note, Row, Strong } from '../common';
import { termText } from './offerWording';

const Strip = styled(Row).attrs({ $wrap: true, $top: true, $gap: 'sm' })(({ theme }) => ({
  padding: theme.space.md,
  borderRadius: theme.radius.card,
  backgroundColor: theme.colors.track,
}));
const Term = styled.View.attrs({ accessible: true })({
  flexGrow: 1,
  maxWidth: '100%',
  alignItems: 'center',
});
const Name = styled(Note).attrs({ $center: true, $color: 'body' })({});

/** The catches of an offer. Those that are unknown share one cell. */
export function KeyTerms({ complex, terms, isLoading }) {
  const { t } = useWords();
  const all = keyTerms(complex, terms);
  const nameOf = ({ name }) => t(`complex.terms.${name}`);
  const unknown = all.filter(({ value }) => !value);
  return (
    <Strip testID="key-terms">
      {all
        .filter(({ value }) => value)
        .map((term) => (
          <Term key={term.name}>
            <Name>{nameOf(term)}</Name>
            <Strong $center>{termText(t, term.value)}</Strong>
          </Term>
        ))}
      {unknown.length > 0 && (
        <Term>
          <Name>{unknown.map(nameOf).join(' · ')}</Name>
          <Body $center>{t(isLoading ? 'common.loading' : 'complex.seeAnnouncement')}</Body>
        </Term>
      )}
    </Strip>
  );
}
