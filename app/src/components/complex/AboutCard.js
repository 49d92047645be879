import { UNRANKED_STAGES, keyTerms } from '@aptcal/core';
import styled from 'styled-components/native';
import { useCall } from '../../hooks/useCall';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useWords } from '../../hooks/useWords';
import { Body, Card, Column, Heading, LinkRow, Note, Row } from '../common';
import { moveInText, termText } from './offerWording';

const Label = styled(Body).attrs({ $color: 'muted' })({ minWidth: 96 });
const Value = styled.View({ flexGrow: 1, flexShrink: 1, flexBasis: 160 });

function termFact(t, complex, { name, value }) {
  const isResale = name === 'resaleBan' && value.months > 0;
  const notes = [
    isResale && value.untilRegistration && t('complex.terms.orRegistration'),
    isResale && UNRANKED_STAGES.includes(complex.offer) && t('complex.terms.fromFirstWinners'),
    value.page && t('complex.announcementPage', { page: value.page }),
  ];
  const note = notes.filter(Boolean).join(' · ');
  return { label: t(`complex.terms.${name}`), text: termText(t, value), note };
}

/** Who offers the homes and where, and the header's terms with their pages. */
export function AboutCard({ complex, terms }) {
  const words = useWords();
  const { t, format } = words;
  const [call, openLink] = [useCall(), useOpenLink()];
  const { phone, website, builder } = terms ?? {};
  const facts = [
    ...Object.entries({
      address: complex.address,
      issuer: complex.operator,
      builder,
      noticeDate: complex.noticeDate && format.dayWithYear(complex.noticeDate),
      moveIn: moveInText(words, terms),
    }).map(([name, text]) => ({ label: t(`complex.about.${name}`), text })),
    ...keyTerms(complex, terms)
      .filter(({ value }) => value)
      .map((term) => termFact(t, complex, term)),
  ].filter(({ text }) => text);
  return (
    <Card testID="about" $gap="md">
      <Heading>{t('complex.about.title')}</Heading>
      {facts.map(({ label, text, note }) => (
        <Row key={label} $top $wrap $rowGap="none">
          <Label>{label}</Label>
          <Value>
            <Body $color="strong">{text}</Body>
            {note ? <Note>{note}</Note> : null}
          </Value>
        </Row>
      ))}
      <Column $gap="none">
        {phone && <LinkRow icon="call-outline" label={phone} onPress={() => call(phone)} />}
        {website && website !== complex.announcementUrl && (
          <LinkRow
            role="link"
            icon="globe-outline"
            label={t('complex.about.website')}
            onPress={() => openLink(website)}
          />
        )}
      </Column>
    </Card>
  );
}
