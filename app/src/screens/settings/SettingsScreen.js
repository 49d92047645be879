import { ALERT_TYPES, LANGUAGES } from '@aptcal/core';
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
import { useAct } from '../../hooks/useAct';
import { useWords } from '../../hooks/useWords';
import { WINNER_ALERTS, selectSettings, settingsChanged } from '../../store/preferences';
import { noticesSwitched, selectNotifiesOfNotices } from '../../store/searches';

const GLOBAL_SWITCHES = ['dayBeforeOn', 'atEndOn'];

const governedBy = (t, globalSwitch) =>
  ALERT_TYPES.filter((type) => type.globalSwitch === globalSwitch)
    .map(({ name }) => t(`alerts.type.${name}`))
    .join(' · ');

function Choices({ label, values, choiceLabel, value, disabled, onChange }) {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {values.map((choice) => (
        <Chip
          key={choice}
          role="radio"
          label={choiceLabel(choice)}
          selected={choice === value}
          disabled={disabled}
          onPress={() => onChange(choice)}
        />
      ))}
    </ChipRow>
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const act = useAct();
  const settings = useSelector(selectSettings);
  const notifiesOfNotices = useSelector(selectNotifiesOfNotices);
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
        {GLOBAL_SWITCHES.map((name) => (
          <SwitchRow
            key={name}
            {...bound(name)}
            hint={governedBy(t, name)}
            onChange={(isOn) => act({ type: 'settings', change: { [name]: isOn } })}
          />
        ))}
        <Note>{t('settings.alwaysOn')}</Note>
        <Divider />
        <Column $gap="hair">
          <Body $color="strong">{t('settings.winnerAlert')}</Body>
          <Choices
            {...bound('winnerAlert')}
            values={WINNER_ALERTS}
            disabled={!settings.atEndOn}
            choiceLabel={(choice) => t(`settings.winnerAlerts.${choice}`)}
          />
          <Note>
            {t(settings.atEndOn ? 'settings.winnerAlertHint' : 'settings.winnerAlertOff')}
          </Note>
        </Column>
        <Divider />
        <SwitchRow
          label={t('searches.title')}
          hint={t('searches.switchHint')}
          value={notifiesOfNotices}
          onChange={(isOn) => dispatch(noticesSwitched(isOn))}
        />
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
