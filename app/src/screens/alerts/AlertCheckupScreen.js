import { DAY } from '@aptcal/core';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { BatteryHelp } from '../../components/alerts/BatteryHelp';
import { ArmingFailure, WrongClock } from '../../components/alerts/DeliveryWarnings';
import { PermissionBanner } from '../../components/alerts/PermissionBanner';
import { Silencer } from '../../components/alerts/Silencers';
import {
  ActionButton,
  Body,
  Card,
  Heading,
  Note,
  Page,
  Pill,
  Row,
  Strong,
} from '../../components/common';
import { NoticeSilencer } from '../../components/searches/NoticeSilencer';
import { selectNoticeSilencer } from '../../components/searches/useSaveSearch';
import { useAlertDevice } from '../../hooks/useAlertDevice';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import {
  TEST_DELAY_SECONDS,
  isAllowed,
  reconcileAlerts,
  selectArmedInstants,
  selectClockError,
  selectDelivery,
  selectSilence,
  selectStars,
  sendTestAlert,
} from '../../store/alerts';
import { selectAlertMemory } from '../../store/alerts/slices';
import { refreshContent, selectFreshness } from '../../store/content';
import { selectFaults } from '../../store/faultsSlice';
import { selectSearches } from '../../store/searches';
import { showToast } from '../../utils/showToast';

function Check({ name, isGood, text, children }) {
  const { t } = useWords();
  return (
    <Card testID={`check-${name}`} $gap="md">
      <Row $spread $wrap>
        <Heading>{t(`checkup.${name}.title`)}</Heading>
        <Pill
          tone={isGood ? 'success' : 'warning'}
          label={t(isGood ? 'checkup.good' : 'checkup.look')}
        />
      </Row>
      {text ? <Body>{text}</Body> : null}
      {children}
    </Card>
  );
}

function SilencedStar({ complexId, causes }) {
  const name = useSelector((state) => selectStars(state).get(complexId).timeline.complex.name);
  return (
    <>
      <Strong>{name}</Strong>
      {causes.map((cause) => (
        <Silencer key={cause} cause={cause} complexId={complexId} />
      ))}
    </>
  );
}

function ArmedCheck() {
  const { t, format } = useWords();
  const now = useNow();
  const { uncoveredFrom, failure, permission } = useSelector(selectDelivery);
  const coming = [...useSelector(selectArmedInstants)].filter((at) => at > now);
  const { isSwitchedOff, stars } = useSelector((state) => selectSilence(state, now));
  const hasStars = useSelector(selectStars).size > 0;
  if (!isAllowed(permission)) {
    return <Check name="armed" text={t('alerts.silencer.permission.text')} />;
  }
  if (failure !== null) return <ArmingFailure />;
  const when = coming.length > 0 && format.instant(uncoveredFrom ?? coming.at(-1));
  const isSilenced = isSwitchedOff || stars.length > 0;
  const none = isSilenced ? 'silenced' : hasStars ? 'noneLeft' : 'none';
  const key = uncoveredFrom ? 'alerts.banner.covered' : `checkup.armed.${when ? 'all' : none}`;
  return (
    <Check name="armed" isGood={!isSilenced} text={t(key, { when, count: coming.length })}>
      {isSwitchedOff && <Silencer cause="globalSwitch" />}
      {stars.map((star) => (
        <SilencedStar key={star.complexId} {...star} />
      ))}
    </Check>
  );
}

function FaultsCheck() {
  const { t } = useWords();
  const faults = useSelector(selectFaults);
  if (!faults.length) return null;
  return (
    <Check name="faults" text={t('checkup.faults.text')}>
      <Note selectable>{faults.join('\n')}</Note>
    </Check>
  );
}

function ClockCheck() {
  const { t } = useWords();
  const isCompared = useSelector(selectFreshness).clockSkew !== null;
  if (useSelector(selectClockError)) return <WrongClock />;
  const text = t(`checkup.clock.${isCompared ? 'good' : 'unknown'}`);
  return <Check name="clock" isGood={isCompared} text={text} />;
}

function DataCheck() {
  const { t, format } = useWords();
  const dispatch = useDispatch();
  const now = useNow();
  const { updatedAt, isRefreshing, problem } = useSelector(selectFreshness);
  const text = updatedAt
    ? t('checkup.data.updated', { when: format.instant(updatedAt) })
    : t('checkup.data.never');
  return (
    <Check name="data" isGood={!problem && now - updatedAt < DAY} text={text}>
      {problem && <Note $color="danger">{t('checkup.data.unreachable')}</Note>}
      <ActionButton
        kind="outlined"
        label={t('checkup.data.refresh')}
        busy={isRefreshing}
        onPress={() => dispatch(refreshContent())}
      />
    </Check>
  );
}

/** A phone reports background runs as allowed whether or not it ever starts one. */
function BackgroundCheck() {
  const { t, format } = useWords();
  const now = useNow();
  const ranAt = useSelector(selectAlertMemory).ranInBackgroundAt;
  const { refreshesInBackground } = useSelector(selectDelivery);
  const text = ranAt
    ? t('checkup.background.ran', { when: format.instant(ranAt) })
    : t('checkup.background.never');
  return (
    <Check name="background" isGood={refreshesInBackground && now - ranAt < DAY} text={text}>
      <Note>{t(`checkup.background.${refreshesInBackground ? 'mayBeLate' : 'off'}`)}</Note>
    </Check>
  );
}

function NoticesCheck() {
  const { t, format } = useWords();
  const now = useNow();
  const count = useSelector(selectSearches).length;
  const silencer = useSelector(selectNoticeSilencer);
  // Every refresh of the content is a look.
  const { updatedAt } = useSelector(selectFreshness);
  if (!count) return null;
  const text = updatedAt
    ? t('checkup.notices.looked', { count, when: format.instant(updatedAt) })
    : t('checkup.data.never');
  return (
    <Check name="notices" isGood={!silencer && now - updatedAt < DAY} text={text}>
      <NoticeSilencer leadsToCheckup={false} />
    </Check>
  );
}

export function AlertCheckupScreen() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const { permission } = useSelector(selectDelivery);
  const { isWeb, isSureToBeExact, limitsBattery, openSettings } = useAlertDevice();

  useEffect(() => {
    dispatch(reconcileAlerts());
  }, [dispatch]);

  const sendTest = () =>
    dispatch(sendTestAlert()).then(
      (isSent) =>
        isSent
          ? showToast(
              t(`checkup.test.${isWeb ? 'sentOnWeb' : 'sent'}`, {
                count: TEST_DELAY_SECONDS,
              }),
            )
          : showToast(t('checkup.test.failed', { reason: t('alerts.silencer.permission.text') }), {
              tone: 'danger',
            }),
      ({ message: reason }) => showToast(t('checkup.test.failed', { reason }), { tone: 'danger' }),
    );

  return (
    <Page>
      <Body>{t('checkup.intro')}</Body>
      <PermissionBanner />
      {isAllowed(permission) && (
        <Check name="permission" isGood text={t('checkup.permission.good')} />
      )}
      {isWeb && <Check name="web" text={t('alerts.banner.webLimit')} />}
      {!isSureToBeExact && (
        <Check name="exact" text={t('alerts.banner.mayBeLate')}>
          <ActionButton
            kind="outlined"
            label={t('checkup.exact.open')}
            onPress={() => openSettings('exactAlarms')}
          />
        </Check>
      )}
      {limitsBattery && (
        <Check name="battery">
          <BatteryHelp />
        </Check>
      )}
      <FaultsCheck />
      <ArmedCheck />
      <ClockCheck />
      <DataCheck />
      {!isWeb && <BackgroundCheck />}
      <NoticesCheck />
      <ActionButton
        icon="notifications-outline"
        label={t('checkup.test.send')}
        onPress={sendTest}
      />
    </Page>
  );
}
