import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { useEligibleCounts } from '../../hooks/useEligibleCounts';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { selectFreshness } from '../../store/content';
import { filtersChanged, selectIsNarrowed } from '../../store/preferences';
import { selectMostTellingAnswer } from '../../store/profile/checkResult';
import { ContentBanner } from '../calendar/ContentBanner';
import { ActionButton, Body, Card, LinkRow, Note, Page, Title } from '../common';
import { AnswerList } from './AnswerList';
import { OpenComplexes } from './OpenComplexes';

function TellingAnswer() {
  const { t } = useWords();
  const navigation = useNavigation();
  const now = useNow();
  const telling = useSelector((state) => selectMostTellingAnswer(state, now));
  if (!telling) return null;
  const { kind, question, count } = telling;
  return (
    <LinkRow
      testID="telling-answer"
      icon="bulb-outline"
      label={t(`profile.result.${kind}`, { topic: t(`profile.topic.${question}`), count })}
      onPress={() => navigation.push('Eligibility', { question })}
    />
  );
}

/** Someone who comes back to it wants their answers first, and after the check its complexes. */
export function CheckResult({ leadsWithAnswers }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { eligible, check, maybe } = useEligibleCounts();
  const isNarrowed = useSelector(selectIsNarrowed);
  const isLoaded = Boolean(useSelector(selectFreshness).updatedAt);

  function openCalendar(showMaybes) {
    dispatch(filtersChanged({ eligibleOnly: true, showMaybes }));
    navigation.popTo('Tabs', { screen: 'Calendar' });
  }

  return (
    <Page>
      <ContentBanner />
      <Card role="status">
        <Title>
          {isLoaded
            ? t('profile.result.eligible', { count: eligible })
            : t('profile.result.notLoaded')}
        </Title>
        <Body>{t(isNarrowed ? 'profile.result.withinFilters' : 'profile.result.meaning')}</Body>
        {check > 0 && <Body $tone="warning">{t('profile.result.check', { count: check })}</Body>}
        <TellingAnswer />
        <ActionButton
          label={t('profile.result.openCalendar')}
          onPress={() => openCalendar(false)}
        />
        {maybe > 0 && (
          <ActionButton
            kind="outlined"
            label={t('eligible.mayFit', { count: maybe })}
            onPress={() => openCalendar(true)}
          />
        )}
      </Card>
      {leadsWithAnswers && <AnswerList />}
      <OpenComplexes />
      {!leadsWithAnswers && <AnswerList />}
      <ActionButton
        kind="outlined"
        label={t('common.screens.Points')}
        onPress={() => navigation.navigate('Points')}
      />
      <Note>{t('common.disclaimer')}</Note>
    </Page>
  );
}
