import { isForRent, placeName, priceRange, sizeRange } from '@aptcal/core';
import { useWords } from '../../hooks/useWords';
import { Body, Column, Figure, Note, Row, Strong, Title } from '../common';
import { BenefitLine } from '../details/BenefitLine';
import { VerdictLine } from '../profile/VerdictLine';
import { KeyTerms } from './KeyTerms';
import { kindText, moveInText, unknownText } from './offerWording';

// Public notices have names of forty letters, which would fill the screen at a title's size.
const LONGEST_TITLE = 15;
const LONGEST_FIGURE = 25;

function PriceLine({ complex }) {
  const words = useWords();
  const [price, size] = [priceRange(words, complex), sizeRange(complex)];
  const isRental = isForRent(complex);
  const unknown = unknownText(words.t, { [isRental ? 'rent' : 'price']: price, size });
  const Price = isRental || price?.length > LONGEST_FIGURE ? Strong : Figure;
  return (
    <Row $spread $wrap $rowGap="none">
      {price && <Price>{price}</Price>}
      {unknown && <Body $color="muted">{unknown}</Body>}
      {size && <Body>{size}</Body>}
    </Row>
  );
}

/** What it is, what it costs, whether the user can apply, and what the catch is. */
export function OfferHeader({ timeline, terms, isLoading }) {
  const words = useWords();
  const { t } = words;
  const { complex } = timeline;
  const { name, units } = complex;
  const moveIn = moveInText(words, terms);
  const facts = [
    placeName(words, complex),
    kindText(t, complex),
    units && t('complex.units', { count: units }),
    moveIn && t('complex.moveIn', { month: moveIn }),
    unknownText(t, { units, moveIn: isLoading ? undefined : moveIn }),
  ];
  const Name = name.length > LONGEST_TITLE ? Figure : Title;
  return (
    <Column testID="offer-header">
      <Column $gap="hair">
        <Note>{facts.filter(Boolean).join(' · ')}</Note>
        <Name role="heading" aria-level={1}>
          {name}
        </Name>
        <PriceLine complex={complex} />
      </Column>
      <Row $wrap $gap="sm" $rowGap="xs">
        <VerdictLine timeline={timeline} />
        <BenefitLine complex={complex} />
      </Row>
      <KeyTerms complex={complex} terms={terms} isLoading={isLoading} />
    </Column>
  );
}
