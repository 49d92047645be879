import { describeTiming, mainAction, windowsOpenMeanwhile } from '@aptcal/core';
import { memo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useAct } from '../../hooks/useAct';
import { useCall } from '../../hooks/useCall';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useVisit } from '../../hooks/useVisit';
import { useWords } from '../../hooks/useWords';
import { ActionButton, Icon, Note, PageColumn, Strong, Touchable } from '../common';
import { AppliedQuestion } from './AppliedQuestion';

const BUTTON_SIZE = 52;
// The bar never scrolls away, so at the largest text sizes it must still leave room for the page.
const CAPPED = { $center: true, maxFontSizeMultiplier: 1.4 };

const Bar = styled.View(({ theme, $bottom }) => ({
  paddingBottom: $bottom,
  borderTopWidth: 1,
  borderColor: theme.colors.border,
  backgroundColor: theme.colors.card,
}));
const Buttons = styled.View(({ theme }) => ({ flexDirection: 'row', gap: theme.space.md }));
const Button = styled(Touchable)(({ theme, $isFilled, $isWide }) => ({
  ...($isWide && { flex: 1 }),
  minWidth: BUTTON_SIZE,
  minHeight: BUTTON_SIZE,
  alignItems: 'center',
  justifyContent: 'center',
  padding: `${theme.space.xs}px ${theme.space.md}px`,
  borderWidth: 1,
  borderRadius: theme.radius.control,
  borderColor: theme.colors[$isFilled ? 'primaryFill' : 'primary'],
  backgroundColor: theme.colors[$isFilled ? 'primaryFill' : 'card'],
}));

function MainButton({ complex, action: { kind, segment, isReady }, now, onPress }) {
  const words = useWords();
  const { t } = words;
  const ink = isReady ? 'onFill' : 'link';
  const isTimed = kind === 'apply' || (segment && !isReady);
  return (
    <Button testID="main-action" $isWide $isFilled={isReady} onPress={onPress}>
      <Strong {...CAPPED} $color={ink}>
        {t(`complex.action.${kind}`, { site: t(`schedule.site.${complex.applySite}`) })}
      </Strong>
      {isTimed && (
        <Note {...CAPPED} $color={ink}>
          {describeTiming(words, segment, now).when}
        </Note>
      )}
    </Button>
  );
}

/** The page's one main action, which follows the step, and beside it the issuer's phone. */
export const ActionBar = memo(function ActionBar({
  timeline,
  terms,
  progress,
  turn,
  now,
  embedded,
}) {
  const { t } = useWords();
  const { complex } = timeline;
  const { bottom } = useSafeAreaInsets();
  const act = useAct(complex.id);
  const [call, openLink] = [useCall(), useOpenLink()];
  const [asked, setAsked] = useState([]);
  const visit = useVisit((leftAt) =>
    setAsked(windowsOpenMeanwhile(timeline, progress, leftAt, Date.now())),
  );
  const { phone, website } = terms ?? {};
  const action = mainAction(timeline, { progress, turn, website }, now);
  const callLabel = t('complex.action.call', { phone });

  function perform() {
    if (action.kind === 'sign') act({ type: 'answer', status: 'signed' });
    else if (action.kind === 'apply') visit(action.url);
    else openLink(action.url);
  }

  const buttons = action ? (
    <Buttons>
      {phone && (
        <Button aria-label={callLabel} onPress={() => call(phone)}>
          <Icon name="call-outline" size={22} color="link" />
        </Button>
      )}
      <MainButton complex={complex} action={action} now={now} onPress={perform} />
    </Buttons>
  ) : (
    phone && (
      <ActionButton
        kind="outlined"
        icon="call-outline"
        label={callLabel}
        onPress={() => call(phone)}
      />
    )
  );
  return (
    <Bar $bottom={embedded ? 0 : bottom}>
      {buttons && (
        <PageColumn $above="md" $below="md">
          {buttons}
        </PageColumn>
      )}
      {asked.length > 0 && (
        <AppliedQuestion complex={complex} windows={asked} onClose={() => setAsked([])} />
      )}
    </Bar>
  );
});
