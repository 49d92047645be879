import { distinct, hoursLabel, isPosting, stageLabel } from '@aptcal/core';
import { useOpenAnnouncement } from '../../hooks/useOpenAnnouncement';
import { useWords } from '../../hooks/useWords';
import { foldedAxis } from '../../utils/barGeometry';
import { placeAndType } from '../../utils/placeLabel';
import { ActionButton, Body, Card, Column, Figure, Note, Pill, Row } from '../common';
import { StageLine } from '../schedule/StageLine';

function StageRow({ complex, segment, now }) {
  const words = useWords();
  const { t, format } = words;
  const isOver = now >= segment.over;
  const slotCount = segment.slots.length;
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
    <Column testID="stage-row" $gap="none">
      {/* The days go under a long label, or under any at a large text size. */}
      <Row $wrap $rowGap="hair">
        <Pill stage={segment.stage} label={stageLabel(words, segment, complex)} />
        <Body $color={isOver ? 'muted' : 'strong'} $bold={!isOver} $right $grow>
          {format.dayRange(segment.firstDay, segment.lastDay)}
          {isOver && ` · ${t(isPosting(segment) ? 'schedule.wasPosted' : 'schedule.over')}`}
        </Body>
      </Row>
      <Note $color={isOver ? 'muted' : 'body'} $right>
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
      <Column $gap="hair">
        <Figure role="heading" aria-level={1}>
          {complex.name}
        </Figure>
        <Body $color="muted">{facts.join(' · ')}</Body>
      </Column>
      {days && (
        <StageLine words={words} timeline={timeline} axis={foldedAxis(segments)} now={now} />
      )}
      {segments.map((segment) => (
        <StageRow key={segment.id} complex={complex} segment={segment} now={now} />
      ))}
      {!days && complex.status !== 'cancelled' && <Body $bold>{t('schedule.noDates')}</Body>}
      <Row $spread $wrap>
        <Note>{days && t('complex.timesAreKst', { years })}</Note>
        {complex.announcementUrl && (
          <ActionButton
            role="link"
            kind="quiet"
            label={t('complex.originalShort')}
            onPress={() => openAnnouncement(complex)}
          />
        )}
      </Row>
    </Card>
  );
}
