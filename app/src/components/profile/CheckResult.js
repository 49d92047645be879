import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { useEligibleCounts } from '../../hooks/useEligibleCounts';
import { useWords } from '../../hooks/useWords';
import { selectFreshness } from '../../store/content';
import { FILTER_CHOICES, filtersChanged, selectFilters } from '../../store/preferences';
import { ContentBanner } from '../calendar/ContentBanner';
import { ActionButton, Body, Card, Note, Page, Title } from '../common';

const selectIsNarrowed = (state) =>
  Object.keys(FILTER_CHOICES).some((group) => selectFilters(state)[group].length);

export function CheckResult({ onChangeAnswers }) {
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
        {maybe > 0 && (
          <ActionButton
            kind="outlined"
            label={t('profile.mayFit', { count: maybe })}
            onPress={() => openCalendar(true)}
          />
        )}
      </Card>
      <ActionButton label={t('profile.result.openCalendar')} onPress={() => openCalendar(false)} />
      <ActionButton
        kind="outlined"
        label={t('common.screens.Points')}
        onPress={() => navigation.navigate('Points')}
      />
      <ActionButton kind="quiet" label={t('profile.changeAnswers')} onPress={onChangeAnswers} />
      <Note>{t('common.disclaimer')}</Note>
    </Page>
  );
}
