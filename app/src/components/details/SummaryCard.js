import { SUMMARY_CATEGORIES, likelyGroups, sizeOf } from '@aptcal/core';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import styled from 'styled-components/native';
import { useKeptDetails } from '../../hooks/useDetails';
import { useToday } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { selectProfile } from '../../store/profile';
import { Body, Card, Chip, ChipRow, Column, Heading, Row, Touchable } from '../common';
import { SummarySection } from './SummarySection';
import { SeeAnnouncement, useFolded } from './parts';
import { forGroup, forSize, groupsIn, sizesIn, toSections } from './summarySections';

// Real tabs run to dozens of sections, which would bury the cards below.
const SECTIONS_AT_FIRST = 6;
const EVERYONE = 'all';
// The reader's own item for the period, which has its hours and page too.
const PRINTED_PERIOD = '서류 제출 기간';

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
  if (!docStart || items.some(({ label }) => label === PRINTED_PERIOD)) return items;
  const value = format.dayRange(docStart, docEnd ?? docStart);
  return [{ label: t('details.summary.documentPeriod'), value }, ...items];
}

function Sections({ sections }) {
  const [shown, foldButton] = useFolded(sections, SECTIONS_AT_FIRST);
  return (
    <Column $gap="none">
      {shown.map((section, index) => (
        <SummarySection key={index} section={section} startsOpen={index === 0} />
      ))}
      {foldButton}
    </Column>
  );
}

function GroupChips({ groups, group, onChoose }) {
  const { t } = useWords();
  return (
    <ChipRow role="radiogroup" aria-label={t('details.summary.whose')}>
      {[EVERYONE, ...groups].map((name) => (
        <Chip
          key={name}
          role="radio"
          label={t(`details.group.${name}`)}
          selected={name === group}
          onPress={() => onChoose(name)}
        />
      ))}
    </ChipRow>
  );
}

/** `preferred` lists groups: the first that the tab names is shown. */
function Panel({ category, items, preferred, size, onChooseGroup }) {
  const { t } = useWords();
  const [isAnySize, setAnySize] = useState(false);
  const all = toSections(items, category);
  const groups = groupsIn(all);
  const hasGroups = groups.length > 1;
  const isOffered = (name) => name === EVERYONE || (hasGroups && groups.includes(name));
  const group = preferred.find(isOffered) ?? EVERYONE;
  const ofGroup = group === EVERYONE ? all : forGroup(all, group);
  const sizes = sizesIn(ofGroup);
  const canNarrow = sizes.length > 1 && sizes.includes(size);
  const sections = canNarrow && !isAnySize ? forSize(ofGroup, size) : ofGroup;
  return (
    <Column role="tabpanel" aria-label={t(`details.summary.tab.${category}`)} $gap="xs">
      {items.length === 0 && <SeeAnnouncement reason={t('details.summary.missing')} />}
      {hasGroups && <GroupChips groups={groups} group={group} onChoose={onChooseGroup} />}
      {canNarrow && (
        <ChipRow>
          <Chip
            label={t('details.summary.onlySize', { area: size })}
            selected={!isAnySize}
            onPress={() => setAnySize(!isAnySize)}
          />
        </ChipRow>
      )}
      <Sections key={`${category} ${group}`} sections={sections} />
    </Column>
  );
}

/** It starts on the group that the profile points to, and on the size of `unitType`. */
export function SummaryCard({ complex, unitType }) {
  const words = useWords();
  const { t } = words;
  const summaries = useKeptDetails(complex.id)?.summaries;
  const profile = useSelector(selectProfile);
  const today = useToday();
  const [chosen, choose] = useState(null);
  const [chosenGroup, chooseGroup] = useState(null);
  if (!summaries) return null;
  const findSummary = (category) => summaries.find((summary) => summary.category === category);
  const shown = chosen ?? SUMMARY_CATEGORIES.find(findSummary) ?? SUMMARY_CATEGORIES[0];
  const likely = profile ? likelyGroups(profile, complex.noticeDate ?? today) : [];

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
        category={shown}
        items={summaryLines(words, findSummary(shown))}
        preferred={chosenGroup ? [chosenGroup] : likely}
        size={unitType && sizeOf(unitType.areaM2)}
        onChooseGroup={chooseGroup}
      />
    </Card>
  );
}
