import { LANGUAGES } from '@aptcal/core';
import { useDispatch, useSelector } from 'react-redux';
import { AccountRow } from '../../components/account/AccountRow';
import { StorageBanner } from '../../components/calendar/StorageBanner';
import {
  Body,
  Card,
  Chip,
  ChipRow,
  Column,
  Divider,
  Heading,
  LinkRow,
  Note,
  Page,
  SwitchRow,
} from '../../components/common';
import { ProfileSettings } from '../../components/profile/ProfileSettings';
import { useWords } from '../../hooks/useWords';
import { WINNER_ALERTS, selectSettings, settingsChanged } from '../../store/preferences';

function Choices({ label, values, choiceLabel, value, onChange }) {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {values.map((choice) => (
        <Chip
          key={choice}
          role="radio"
          label={choiceLabel(choice)}
          selected={choice === value}
          onPress={() => onChange(choice)}
        />
      ))}
    </ChipRow>
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const bound = (name) => ({
    label: t(`settings.${name}`),
    value: settings[name],
    onChange: (value) => dispatch(settingsChanged({ [name]: value })),
  });
  return (
    <Page>
      <StorageBanner />
      <Card>
        <Heading>{t('settings.alerts')}</Heading>
        <SwitchRow {...bound('dayBeforeOn')} hint={t('settings.dayBeforeHint')} />
        <SwitchRow {...bound('atEndOn')} hint={t('settings.atEndHint')} />
        <Note>{t('settings.alwaysOn')}</Note>
        <Divider />
        <Column $gap="hair">
          <Body $color="strong">{t('settings.winnerAlert')}</Body>
          <Choices
            {...bound('winnerAlert')}
            values={WINNER_ALERTS}
            choiceLabel={(choice) => t(`settings.winnerAlerts.${choice}`)}
          />
          <Note>{t('settings.winnerAlertHint')}</Note>
        </Column>
        <Divider />
        <LinkRow
          icon="pulse-outline"
          label={t('common.screens.AlertCheckup')}
          onPress={() => navigation.navigate('AlertCheckup')}
        />
      </Card>
      <ProfileSettings />
      <AccountRow />
      <Card $gap="xs">
        <Heading>{t('settings.language')}</Heading>
        <Choices
          {...bound('language')}
          values={[null, ...LANGUAGES]}
          choiceLabel={(choice) => t(`settings.languages.${choice ?? 'device'}`)}
        />
      </Card>
      <Card>
        <Heading>{t('settings.disclaimer')}</Heading>
        <Body>{t('common.disclaimer')}</Body>
        <Heading>{t('settings.sources')}</Heading>
        <Body>{t('settings.sourcesText')}</Body>
      </Card>
    </Page>
  );
}
