import {
  ANSWERS,
  hasAppliedIn,
  isClaimed,
  isFinished,
  isMuted,
  seemsForOthers,
  stageLabel,
  wasChosen,
  whenLabel,
  withSegment,
} from '@aptcal/core';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useAct } from '../../hooks/useAct';
import { useProgress } from '../../hooks/useProgress';
import { useWords } from '../../hooks/useWords';
import { selectUserIn } from '../../store/turns';
import {
  ActionButton,
  Body,
  Card,
  Chip,
  ChipRow,
  Divider,
  Heading,
  Note,
  Row,
  Sheet,
  SwitchRow,
} from '../common';

function WindowSwitches({ complex, windows, isOn, onChange }) {
  const words = useWords();
  return windows.map((segment) => (
    <SwitchRow
      key={segment.id}
      label={stageLabel(words, segment, complex)}
      hint={whenLabel(words, segment)}
      value={isOn(segment)}
      onChange={(value) => onChange(segment, value)}
    />
  ));
}

function AppliedSheet({ complex, windows, progress, onSave, onClose }) {
  const { t } = useWords();
  const [appliedItemIds, setItemIds] = useState(progress.appliedItemIds);
  const save = (
    <ActionButton
      label={t('common.save')}
      disabled={!appliedItemIds.length}
      onPress={() => onSave(appliedItemIds)}
    />
  );
  return (
    <Sheet title={t('complex.progress.whichWindow')} onClose={onClose} footer={save}>
      <Body>{t('complex.progress.whichWindowHelp')}</Body>
      <WindowSwitches
        complex={complex}
        windows={windows}
        isOn={(segment) => hasAppliedIn(segment, { appliedItemIds })}
        onChange={(segment, isOn) => setItemIds(withSegment(appliedItemIds, segment, isOn))}
      />
    </Sheet>
  );
}

/** How far the user is with this complex, and which application windows are theirs. */
export function ProgressCard({ timeline, isStarred, now }) {
  const words = useWords();
  const { t } = words;
  const { complex, segments } = timeline;
  const act = useAct(complex.id);
  const progress = useProgress(complex.id);
  const { ownSegments } = useSelector(selectUserIn)(timeline);
  const [isChoosing, setChoosing] = useState(false);
  const windows = segments.filter((segment) => segment.isApplication);
  const entered = windows.filter((segment) => hasAppliedIn(segment, progress));
  const stillOpen = windows.filter((segment) => now < segment.over);
  const mayUntick =
    isStarred &&
    windows.length > 1 &&
    stillOpen.length > 0 &&
    [null, 'applied'].includes(progress.status);

  const doubtful = stillOpen.filter((segment) => seemsForOthers(segment, segments, ownSegments));

  function saveApplied(appliedItemIds) {
    setChoosing(false);
    act({ type: 'answer', status: 'applied', appliedItemIds });
  }

  function choose(status) {
    if (status === progress.status) act({ type: 'takeBack' });
    else if (status !== 'applied') act({ type: 'answer', status });
    else if (windows.length > 1) setChoosing(true);
    else saveApplied(windows.flatMap(({ items }) => items.map(({ id }) => id)));
  }

  return (
    <Card testID="progress" $gap="sm">
      <Row $spread $wrap>
        <Heading>{t('complex.progress.title')}</Heading>
        <Note>{t('complex.progress.private')}</Note>
      </Row>
      <ChipRow>
        {ANSWERS.map((status) => (
          <Chip
            key={status}
            label={t(`acts.answer.${status}`)}
            selected={status === progress.status}
            onPress={() => choose(status)}
          />
        ))}
      </ChipRow>
      {progress.status === 'applied' && windows.length > 1 && (
        <ActionButton
          kind="quiet"
          icon="create-outline"
          label={t('complex.progress.appliedIn', {
            windows: entered.map((segment) => stageLabel(words, segment, complex)).join(', '),
          })}
          onPress={() => setChoosing(true)}
        />
      )}
      {isFinished(progress) && !wasChosen(progress) && (
        <Note>{t('complex.progress.finished')}</Note>
      )}
      {mayUntick && (
        <>
          <Divider />
          <Note>{t('complex.progress.myWindows')}</Note>
          <WindowSwitches
            complex={complex}
            windows={stillOpen}
            isOn={(segment) => !isMuted(segment, progress)}
            onChange={(segment, isOn) => act({ type: 'tick', segment, isOn })}
          />
          {doubtful.length > 0 && <Note>{t('complex.progress.claimHelp')}</Note>}
          <ChipRow>
            {doubtful.map((segment) => (
              <Chip
                key={segment.id}
                label={t('complex.progress.claim', { window: stageLabel(words, segment, complex) })}
                selected={isClaimed(segment, progress)}
                onPress={() => act({ type: 'claim', segment, isOn: !isClaimed(segment, progress) })}
              />
            ))}
          </ChipRow>
        </>
      )}
      {isChoosing && (
        <AppliedSheet
          complex={complex}
          windows={windows}
          progress={progress}
          onSave={saveApplied}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}
