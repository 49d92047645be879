import { SUMMARY_CATEGORIES } from '@aptcal/core';
import { Fragment, useState } from 'react';
import { useWords } from '../../hooks/useWords';
import { Body, Card, Chip, Column, Divider, Heading, Row } from '../common';
import { PageNote, SeeAnnouncement } from './parts';

function itemsOf({ t, format }, summary) {
  const { items = [], docStart, docEnd } = summary ?? {};
  if (!docStart) return items;
  const value = format.dayRange(docStart, docEnd ?? docStart);
  return [{ label: t('details.summary.documentPeriod'), value }, ...items];
}

export function SummaryCard({ summaries }) {
  const words = useWords();
  const { t } = words;
  const summaryOf = (category) => summaries.find((summary) => summary.category === category);
  const [chosen, choose] = useState(null);
  const shown = chosen ?? SUMMARY_CATEGORIES.find(summaryOf) ?? SUMMARY_CATEGORIES[0];
  const items = itemsOf(words, summaryOf(shown));

  return (
    <Card testID="summary">
      <Heading>{t('details.summary.title')}</Heading>
      <Row role="tablist" $wrap $gap={0} style={{ columnGap: 6 }}>
        {SUMMARY_CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="tab"
            label={t(`details.summary.tab.${category}`)}
            selected={category === shown}
            aria-checked={undefined}
            aria-selected={category === shown}
            onPress={() => choose(category)}
          />
        ))}
      </Row>
      <Column role="tabpanel" aria-label={t(`details.summary.tab.${shown}`)}>
        {items.length === 0 && <SeeAnnouncement reason={t('details.summary.missing')} />}
        {items.map(({ label, value, page }, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <Column $gap={2}>
              <Body $bold $color="strong">
                {label}
              </Body>
              <Body>{value}</Body>
              <PageNote page={page} />
            </Column>
          </Fragment>
        ))}
      </Column>
    </Card>
  );
}
