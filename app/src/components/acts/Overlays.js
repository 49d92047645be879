import { firstAndMore } from '@aptcal/core';
import { useDeferredValue, useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import styled from 'styled-components/native';
import { useActOutcome } from '../../hooks/useAct';
import { useWords } from '../../hooks/useWords';
import { endingsExpired, selectEndings, undoEnding } from '../../store/acts';
import { FloatingMessage, ToastHost } from '../common';
import { QuestionSheet } from './QuestionSheet';

const ABOVE_TAB_BAR = 76;
const UNDO_LASTS_MS = 10_000;
const MOST_SHOWN = 3;

const Stack = styled.View(({ theme, $bottom }) => ({
  position: 'absolute',
  left: 0,
  right: 0,
  bottom: $bottom,
  alignItems: 'center',
  gap: theme.space.sm,
  paddingTop: theme.space.sm,
  pointerEvents: 'box-none',
}));

function endingText(words, { act, names, count, stages }) {
  const { t } = words;
  const did = t(`acts.did.${act.type}`, {
    name: firstAndMore(words, names),
    answer: act.status && t(`acts.answer.${act.status}`),
  });
  return count ? `${did} ${t('acts.ended', { count, stages: stages.join(', ') })}` : did;
}

/** What lies above every screen: the undo of each act that ended alerts, toasts, and questions. */
export function Overlays() {
  const words = useWords();
  const dispatch = useDispatch();
  const report = useActOutcome();
  // The control that was pressed answers first, and its undo follows in the next frame.
  const endings = useDeferredValue(useSelector(selectEndings));
  const bottom = useSafeAreaInsets().bottom + ABOVE_TAB_BAR;
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!endings.length) return;
    const expire = () => dispatch(endingsExpired(endings.map(({ id }) => id)));
    const timer = setTimeout(expire, UNDO_LASTS_MS);
    return () => clearTimeout(timer);
  }, [dispatch, endings]);

  return (
    <>
      {endings.length > 0 && (
        <Stack
          $bottom={bottom}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
          {endings.slice(-MOST_SHOWN).map((ending) => (
            <FloatingMessage
              key={ending.id}
              testID="ending"
              text={endingText(words, ending)}
              action={{
                label: words.t('common.undo'),
                onPress: () => report(dispatch(undoEnding(ending.id))),
              }}
            />
          ))}
        </Stack>
      )}
      <ToastHost bottom={bottom + (endings.length ? height : 0)} />
      <QuestionSheet />
    </>
  );
}
