import { distinct, isPosting, slotsOf } from '@aptcal/core';
import { useOpenAnnouncement } from '../../hooks/useOpenAnnouncement';
import { useWords } from '../../hooks/useWords';
import { foldedAxis } from '../../utils/barGeometry';
import { hoursLabel } from '../../utils/describeSegment';
import { placeAndType } from '../../utils/placeLabel';
import { ActionButton, Body, Card, Column, Note, Pill, Row, Title } from '../common';
import { StageLine } from '../schedule/StageLine';

const RIGHT = { textAlign: 'right' };

function StageRow({ complex, segment, now }) {
  const words = useWords();
  const { t, format } = words;
  const isOver = now >= segment.over;
  const slotCount = slotsOf(segment).length;
  const details = [
    hoursLabel(words, segment),
    segment.hours === 'assumed' && !isPosting(segment) && t('schedule.notPublished'),
    !segment.daily &&
      !isPosting(segment) &&
      segment.firstDay !== segment.lastDay &&
      t('schedule.overnight'),
    segment.stage === 'contract' && segment.daily && t('schedule.slots', { count: slotCount }),
  ].filter(Boolean);
  return (
    <Column testID="stage-row" $gap={0}>
      {/* The days go under a long label, or under any at a large text size. */}
      <Row $wrap style={{ rowGap: 2 }}>
        <Pill stage={segment.stage} label={words.stageLabel(segment, complex)} />
        <Body $color={isOver ? 'muted' : 'strong'} $bold={!isOver} style={[RIGHT, { flexGrow: 1 }]}>
          {format.dayRange(segment.firstDay, segment.lastDay)}
          {isOver && ` · ${t(isPosting(segment) ? 'schedule.wasPosted' : 'schedule.over')}`}
        </Body>
      </Row>
      <Note $color={isOver ? 'muted' : 'body'} style={RIGHT}>
        {details.join(' · ')}
      </Note>
    </Column>
  );
}

/** What the complex is, and every stage with its days and hours. */
export function StageTimeline({ timeline, now }) {
  const words = useWords();
  const { t } = words;
  const openAnnouncement = useOpenAnnouncement();
  const { complex, segments, days } = timeline;
  const facts = [
    placeAndType(t, complex),
    complex.units && t('complex.units', { count: complex.units }),
    complex.operator,
  ].filter(Boolean);
  const years = days && distinct([days.from.slice(0, 4), days.to.slice(0, 4)]).join('–');
  return (
    <Card testID="stage-timeline">
      <Column $gap={2}>
        <Title style={{ fontSize: 20, lineHeight: 27 }}>{complex.name}</Title>
        <Body $color="muted">{facts.join(' · ')}</Body>
      </Column>
      {days && (
        <StageLine words={words} timeline={timeline} axis={foldedAxis(segments)} now={now} />
      )}
      {segments.map((segment) => (
        <StageRow key={segment.id} complex={complex} segment={segment} now={now} />
      ))}
      {!days && complex.status !== 'cancelled' && <Body $bold>{t('schedule.noDates')}</Body>}
      <Row $spread $wrap style={{ marginVertical: -8 }}>
        <Note>{days && t('complex.timesAreKst', { years })}</Note>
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
