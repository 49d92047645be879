import { barsOwners, explainVerdicts, isUnfamiliar } from '@aptcal/core';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useSelector } from 'react-redux';
import { useKeptDetails } from '../../hooks/useDetails';
import { useWords } from '../../hooks/useWords';
import { selectProfile } from '../../store/profile';
import { ActionButton, Body, Callout, Card, Divider, Heading, Note } from '../common';
import { OpenTypes } from './OpenTypes';
import { StageVerdict } from './StageVerdict';
import { supplyLabel } from './supplyLabel';

function Verdicts({ profile, timeline }) {
  const { complex } = timeline;
  const { day, stages } = explainVerdicts(profile, timeline);
  const { t, format } = useWords();
  const unitTypes = useKeptDetails(complex.id)?.terms?.unitTypes;
  return (
    <>
      <Note>
        {t(complex.noticeDate ? 'profile.card.asOfNotice' : 'profile.card.asOf', {
          day: format.dayWithYear(day),
        })}
      </Note>
      {unitTypes && <OpenTypes profile={profile} timeline={timeline} unitTypes={unitTypes} />}
      {stages.map((decided) => (
        <Fragment key={`${decided.stage} ${decided.category}`}>
          <Divider />
          <StageVerdict
            label={supplyLabel(t, decided, complex)}
            verdict={decided.verdict}
            reasons={decided.reasons}
          />
        </Fragment>
      ))}
      {stages.some(({ category }) => category) && <Note>{t('profile.card.otherSpecial')}</Note>}
    </>
  );
}

export function EligibilityCard({ timeline }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const profile = useSelector(selectProfile);
  const { complex, segments } = timeline;
  if (isUnfamiliar(complex)) return null;
  const ownersNote = barsOwners(complex) && (
    <Callout tone="warning" text={t('profile.card.noHomeOnly')} />
  );
  if (!segments.some(({ isApplication }) => isApplication)) return ownersNote;
  return (
    <Card testID="eligibility-card">
      <Heading>{t('profile.card.title')}</Heading>
      {ownersNote}
      {profile ? (
        <Verdicts profile={profile} timeline={timeline} />
      ) : (
        <Body>{t('profile.invitation')}</Body>
      )}
      <ActionButton
        kind="outlined"
        label={t(profile ? 'profile.changeAnswers' : 'common.startCheck')}
        onPress={() => navigation.navigate('Eligibility')}
      />
    </Card>
  );
}
