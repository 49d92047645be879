import { SUMMARY_CATEGORIES } from '@aptcal/core';
import { Fragment, useState } from 'react';
import styled from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
import { Body, Card, Column, Divider, Heading, Row, Touchable } from '../common';
import { PageNote, SeeAnnouncement, useFolded } from './parts';

// Real tabs run to dozens of items, which would bury the cards below.
const ITEMS_AT_FIRST = 4;

const Tab = styled(Touchable)(({ theme, $selected }) => ({
  minHeight: theme.touchTarget,
  flexGrow: 1,
  maxWidth: '100%',
  justifyContent: 'center',
  padding: '0 10px',
  borderBottomWidth: 2,
  borderColor: $selected ? theme.colors.primary : theme.colors.border,
}));

function summaryLines({ t, format }, summary) {
  const { items = [], docStart, docEnd } = summary ?? {};
  if (!docStart) return items;
  const value = format.dayRange(docStart, docEnd ?? docStart);
  return [{ label: t('details.summary.documentPeriod'), value }, ...items];
}

function Panel({ label, items }) {
  const { t } = useWords();
  const [shown, foldButton] = useFolded(items, ITEMS_AT_FIRST);
  return (
    <Column role="tabpanel" aria-label={label}>
      {items.length === 0 && <SeeAnnouncement reason={t('details.summary.missing')} />}
      {shown.map((item, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Column $gap="hair">
            <Body $bold $color="strong">
              {item.label}
            </Body>
            <Body>{item.value}</Body>
            <PageNote page={item.page} />
          </Column>
        </Fragment>
      ))}
      {foldButton}
    </Column>
  );
}

export function SummaryCard({ summaries }) {
  const words = useWords();
  const { t } = words;
  const findSummary = (category) => summaries.find((summary) => summary.category === category);
  const [chosen, choose] = useState(null);
  const shown = chosen ?? SUMMARY_CATEGORIES.find(findSummary) ?? SUMMARY_CATEGORIES[0];

  return (
    <Card testID="summary">
      <Heading>{t('details.summary.title')}</Heading>
      <Row role="tablist" $wrap $gap="none">
        {SUMMARY_CATEGORIES.map((category) => (
          <Tab
            key={category}
            role="tab"
            aria-selected={category === shown}
            $selected={category === shown}
            onPress={() => choose(category)}
          >
            <Body $center $bold $color={category === shown ? 'link' : 'muted'}>
              {t(`details.summary.tab.${category}`)}
            </Body>
          </Tab>
        ))}
      </Row>
      <Panel
        key={shown}
        label={t(`details.summary.tab.${shown}`)}
        items={summaryLines(words, findSummary(shown))}
      />
    </Card>
  );
}
