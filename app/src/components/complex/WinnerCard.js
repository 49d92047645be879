import {
  HOUR,
  MINUTE,
  addDays,
  isPostedAtMidnight,
  kstTime,
  resultLink,
  winnerPhase,
} from '@aptcal/core';
import styled from 'styled-components/native';
import { useAct } from '../../hooks/useAct';
import { useNow } from '../../hooks/useNow';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useWords } from '../../hooks/useWords';
import {
  ActionButton,
  Body,
  Card,
  Chip,
  ChipRow,
  Column,
  Figure,
  Heading,
  Icon,
  Note,
  Row,
  Strong,
} from '../common';
import { HourBar, HourTicks } from '../schedule/HourBar';

const SECOND = 1000;
const RESULTS = ['won', 'reserve', 'notSelected'];

const Timer = styled(Figure).attrs({ role: 'timer', $color: 'link' })({
  fontVariant: 'tabular-nums',
});

function LiveCountdown({ to }) {
  const left = Math.max(0, to - useNow(SECOND));
  const parts = [left / HOUR, (left % HOUR) / MINUTE, (left % MINUTE) / SECOND];
  return <Timer>{parts.map((part) => String(Math.floor(part)).padStart(2, '0')).join(':')}</Timer>;
}

/** When the result is posted. At 00:00 it names both days, since people misread which night that is. */
function postingText({ t, format }, segment, phase) {
  const day = format.day(segment.firstDay);
  return t(
    `complex.winner.posting.${phase === 'past' ? phase : isPostedAtMidnight(segment) ? 'standard' : segment.hours}`,
    {
      day,
      eve: format.day(addDays(segment.firstDay, -1)),
      time: format.zoned(kstTime(segment.start)),
    },
  );
}

function titleText({ t, format }, { smsAt }, phase) {
  const key = phase === 'posted' && smsAt ? 'postedWithText' : phase;
  return t(`complex.winner.title.${key}`, {
    tonight: format.zoned(t('schedule.tonight')),
    text: smsAt && format.zoned(kstTime(smsAt)),
  });
}

/** When a result or a shortlist is posted, and whether a text message follows. */
export function Posting({ segment, now }) {
  const words = useWords();
  const phase = winnerPhase(segment, now);
  const message = !segment.smsAt ? 'noText' : now < segment.smsAt ? 'textFollows' : 'textSent';
  return (
    <Column>
      <Body>{postingText(words, segment, phase)}</Body>
      {phase !== 'past' && (
        <Column $gap="none">
          <HourBar words={words} segment={segment} day={segment.firstDay} now={now} />
          <HourTicks />
        </Column>
      )}
      <Row $top $gap="sm">
        <Icon name="chatbubble-outline" size={16} color="body" />
        <Note $color="body">{words.t(`complex.winner.${message}`)}</Note>
      </Row>
    </Column>
  );
}

/** The winner announcement, which changes with the clock. See `winnerPhase`. */
export function WinnerCard({ timeline: { complex }, segment, isNextTurn, now }) {
  const words = useWords();
  const { t, format } = words;
  const openLink = useOpenLink();
  const act = useAct(complex.id);
  const phase = winnerPhase(segment, now);
  const isOut = now >= segment.start;
  const resultUrl = resultLink(complex);
  return (
    <Card testID="winner-card" $tone={isNextTurn || isOut ? 'info' : 'plain'} $gap="sm">
      <Column $gap="none">
        {isNextTurn && <Note $color="body">{t('complex.nextTurn')}</Note>}
        <Row $spread $wrap>
          <Heading>{titleText(words, segment, phase)}</Heading>
          {phase === 'tonight' && <LiveCountdown to={segment.start} />}
          {phase === 'ahead' && (
            <Strong $color="link">{format.countdown(now, segment.start)}</Strong>
          )}
        </Row>
      </Column>
      <Posting segment={segment} now={now} />
      {isOut && resultUrl && (
        <ActionButton
          kind="outlined"
          label={t('complex.winner.check', { site: t(`schedule.site.${complex.applySite}`) })}
          onPress={() => openLink(resultUrl)}
        />
      )}
      {isOut && (
        <ChipRow>
          {RESULTS.map((status) => (
            <Chip
              key={status}
              role="button"
              label={t(`complex.winner.answer.${status}`)}
              onPress={() => act({ type: 'answer', status })}
            />
          ))}
        </ChipRow>
      )}
    </Card>
  );
}
