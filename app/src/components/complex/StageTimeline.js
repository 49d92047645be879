import { isPosting, slotsOf } from '@aptcal/core';
import styled from 'styled-components/native';
import { useOpenAnnouncement } from '../../hooks/useOpenAnnouncement';
import { useWords } from '../../hooks/useWords';
import { foldedAxis } from '../../utils/barGeometry';
import { hoursLabel } from '../../utils/describeSegment';
import { placeAndType } from '../../utils/placeLabel';
import { ActionButton, Body, Card, Column, Note, Pill, Row, Title } from '../common';
import { StageLine } from '../schedule/StageLine';

const When = styled.View({ flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' });

function StageRow({ complex, segment, now }) {
  const words = useWords();
  const { t, format } = words;
  const isOver = now >= segment.over;
  const slotCount = slotsOf(segment).length;
  const details = [
    hoursLabel(words, segment),
    segment.hours === 'assumed' && !isPosting(segment) && t('schedule.notPublished'),
    segment.stage === 'contract' && t('schedule.slots', { count: slotCount }),
  ].filter(Boolean);
  return (
    <Row testID="stage-row" $top>
      <Row style={{ maxWidth: '48%' }}>
        <Pill stage={segment.stage} label={words.stageLabel(segment, complex)} />
      </Row>
      <When>
        <Body $color={isOver ? 'muted' : 'strong'} $bold={!isOver}>
          {format.dayRange(segment.firstDay, segment.lastDay)}
          {isOver && ` · ${t('schedule.over')}`}
        </Body>
        <Note $color={isOver ? 'muted' : 'body'} style={{ textAlign: 'right' }}>
          {details.join(' · ')}
        </Note>
      </When>
    </Row>
  );
}

/** What the complex is, and every stage with its days and hours. */
export function StageTimeline({ entry, now }) {
  const words = useWords();
  const { t } = words;
  const openAnnouncement = useOpenAnnouncement();
  const { complex, segments, days } = entry;
  const facts = [
    placeAndType(t, complex),
    complex.units && t('complex.units', { count: complex.units }),
    complex.operator,
  ].filter(Boolean);
  return (
    <Card testID="stage-timeline">
      <Column $gap={2}>
        <Title style={{ fontSize: 20, lineHeight: 27 }}>{complex.name}</Title>
        <Body $color="muted">{facts.join(' · ')}</Body>
      </Column>
      {days && <StageLine words={words} entry={entry} axis={foldedAxis(segments)} now={now} />}
      {segments.map((segment) => (
        <StageRow key={segment.id} complex={complex} segment={segment} now={now} />
      ))}
      {!days && complex.status !== 'cancelled' && <Body $bold>{t('schedule.noDates')}</Body>}
      <Row $spread $wrap style={{ marginVertical: -8 }}>
        <Note>{days && t('complex.timesAreKst', { year: days.from.slice(0, 4) })}</Note>
        {complex.announcementUrl && (
          <ActionButton
            role="link"
            kind="quiet"
            label={t('complex.originalShort')}
            onPress={() => openAnnouncement(complex)}
            style={{ paddingHorizontal: 0 }}
          />
        )}
      </Row>
    </Card>
  );
}
