import { barsOwners, explainVerdicts, isUnfamiliar, stageKey } from '@aptcal/core';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useSelector } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import { selectProfile } from '../../store/profile';
import { ActionButton, Body, Callout, Card, Divider, Heading, Note } from '../common';
import { StageVerdict } from './StageVerdict';

function verdictLabel(t, { stage, category }, complex) {
  const key = stageKey({ stage, isApplication: true }, complex);
  const isPlainWindow = key === 'application' && stage === 'priority1';
  const name = t(`schedule.stage.${isPlainWindow ? key : stage}`);
  return category ? `${name} · ${t(`schedule.supplyType.${category}`)}` : name;
}

function Verdicts({ profile, timeline }) {
  const { complex } = timeline;
  const { day, stages } = explainVerdicts(profile, timeline);
  const { t, format } = useWords();
  return (
    <>
      <Note>
        {t(complex.noticeDate ? 'profile.card.asOfNotice' : 'profile.card.asOf', {
          day: format.dayWithYear(day),
        })}
      </Note>
      {stages.map((decided) => (
        <Fragment key={`${decided.stage} ${decided.category}`}>
          <Divider />
          <StageVerdict
            label={verdictLabel(t, decided, complex)}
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
        label={t(profile ? 'profile.changeAnswers' : 'profile.startCheck')}
        onPress={() => navigation.navigate('Eligibility')}
      />
    </Card>
  );
}
