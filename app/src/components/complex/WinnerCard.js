import { HOUR, MINUTE, addDays, kstTime, winnerPhase } from '@aptcal/core';
import { useNow } from '../../hooks/useNow';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useProgress } from '../../hooks/useProgress';
import { useWords } from '../../hooks/useWords';
import { withZone } from '../../utils/formatTime';
import {
  ActionButton,
  Body,
  Card,
  Chip,
  ChipRow,
  Column,
  Heading,
  Icon,
  Note,
  Row,
  Strong,
} from '../common';
import { HourBar, HourTicks } from '../schedule/HourBar';

const SECOND = 1000;
const RESULTS = ['won', 'reserve', 'notSelected'];

function LiveCountdown({ to }) {
  const left = Math.max(0, to - useNow(SECOND));
  const parts = [left / HOUR, (left % HOUR) / MINUTE, (left % MINUTE) / SECOND];
  return (
    <Strong role="timer" $color="link" style={{ fontSize: 18, fontVariant: ['tabular-nums'] }}>
      {parts.map((part) => String(Math.floor(part)).padStart(2, '0')).join(':')}
    </Strong>
  );
}

/** When the result is posted. At 00:00 it names both days, since people misread which night that is. */
function postingText({ t, format }, segment, phase) {
  const day = format.day(segment.firstDay);
  return t(`complex.winner.posting.${phase === 'past' ? phase : segment.hours}`, {
    day,
    eve: format.day(addDays(segment.firstDay, -1)),
    time: withZone(kstTime(segment.start)),
  });
}

function titleText({ t }, { smsAt, hours }, phase) {
  const key = phase === 'posted' && hours === 'standard' ? 'postedWithText' : phase;
  return t(`complex.winner.title.${key}`, {
    tonight: withZone(t('schedule.tonight')),
    text: smsAt && withZone(kstTime(smsAt)),
  });
}

/** The winner announcement, which changes with the clock. See `winnerPhase`. */
export function WinnerCard({ timeline: { complex }, segment, isNextTurn, now }) {
  const words = useWords();
  const { t, format } = words;
  const openLink = useOpenLink();
  const { setStatus } = useProgress(complex.id);
  const phase = winnerPhase(segment, now);
  const isOut = now >= segment.start;
  const resultUrl = complex.resultUrl ?? complex.announcementUrl;
  return (
    <Card testID="winner-card" $tone={isNextTurn || isOut ? 'info' : 'plain'}>
      <Column $gap={4}>
        {isNextTurn && <Note $color="body">{t('complex.nextTurn')}</Note>}
        <Row $spread $wrap>
          <Heading>{titleText(words, segment, phase)}</Heading>
          {phase === 'tonight' && <LiveCountdown to={segment.start} />}
          {phase === 'ahead' && (
            <Strong $color="link">{format.countdown(now, segment.start)}</Strong>
          )}
        </Row>
        <Body>{postingText(words, segment, phase)}</Body>
      </Column>
      {phase !== 'past' && (
        <Column $gap={0}>
          <HourBar words={words} segment={segment} day={segment.firstDay} now={now} />
          <HourTicks />
        </Column>
      )}
      <Row $top>
        <Icon name="chatbubble-outline" size={18} color="body" />
        <Body>
          {t(
            `complex.winner.${!segment.smsAt ? 'noText' : now < segment.smsAt ? 'textFollows' : 'textSent'}`,
          )}
        </Body>
      </Row>
      {resultUrl && (
        <ActionButton
          kind={phase === 'ahead' ? 'outlined' : 'filled'}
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
              onPress={() => setStatus(status)}
            />
          ))}
        </ChipRow>
      )}
    </Card>
  );
}
