import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import styled from 'styled-components/native';
import { ActionButton, Body, Callout, Icon, Page, Title } from '../../components/common';
import { StepProgress } from '../../components/profile/StepProgress';
import { SavedSearchesCard } from '../../components/searches/SavedSearchesCard';
import { useWords } from '../../hooks/useWords';
import { requestAlertPermission } from '../../store/alerts';
import { settingsChanged } from '../../store/preferences';

const PANELS = [
  { name: 'welcome', icon: 'calendar-outline' },
  { name: 'alerts', icon: 'notifications-outline' },
  { name: 'check', icon: 'checkmark-done-outline' },
];

/** Of the screen's height. It brings the buttons down to the thumb. */
const PANEL_SHARE = 0.68;

const Panel = styled.View({
  alignItems: 'center',
  justifyContent: 'center',
  gap: 14,
});

const FullWidth = styled.View({ alignSelf: 'stretch' });

export function OnboardingScreen({ navigation }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [step, setStep] = useState(0);
  const { name, icon } = PANELS[step];
  const next = () => setStep(step + 1);

  function finish(...above) {
    dispatch(settingsChanged({ isOnboarded: true }));
    const routes = ['Tabs', ...above].map((route) => ({ name: route }));
    navigation.reset({ index: above.length, routes });
  }

  function allow() {
    // A browser's question can stay open for good, so the next panel does not wait for it.
    dispatch(requestAlertPermission());
    next();
  }

  const [label, act, skip] = {
    welcome: [t('common.next'), next],
    alerts: [t('onboarding.allow'), allow, next],
    check: [t('common.startCheck'), () => finish('Eligibility'), () => finish()],
  }[name];

  return (
    <Page style={{ marginTop: top }}>
      <StepProgress step={step + 1} total={PANELS.length} />
      <Panel aria-live="polite" style={{ minHeight: height * PANEL_SHARE }}>
        <Icon name={icon} size={56} color="primary" />
        <Title $center>{t(`onboarding.${name}.title`)}</Title>
        <Body $center>{t(`onboarding.${name}.text`)}</Body>
        <FullWidth>
          {name === 'welcome' && <Callout text={t('common.disclaimer')} />}
          {name === 'check' && <SavedSearchesCard />}
        </FullWidth>
      </Panel>
      <ActionButton label={label} onPress={act} />
      {skip && <ActionButton kind="quiet" label={t('common.skip')} onPress={skip} />}
    </Page>
  );
}
