import { PROFILE_FIELDS, QUESTIONS, answeredFields, formatWon, toAnswers } from '@aptcal/core';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { selectProfile } from '../../store/profile';
import { ActionButton, Card, Heading, LinkRow } from '../common';

function fieldInBrief(t, profile, name) {
  const { kind } = PROFILE_FIELDS[name];
  const value = profile[name];
  if (kind === 'flag') return t(`profile.brief.${name}.${value ? 'yes' : 'no'}`);
  if (kind === 'region') return t(`place.${value}`);
  if (kind === 'company') return t(`profile.livesWith.${value}`);
  const shown = kind === 'won' ? formatWon(value) : toAnswers(profile)[name];
  return t(`profile.brief.${name}`, { value: shown, defaultValue: shown });
}

function answerInBrief(t, profile, question, now) {
  const { answered, missing } = answeredFields(profile, question, now);
  if (answered.length === 0) return t('profile.brief.skipped');
  return [
    ...answered.map((name) => fieldInBrief(t, profile, name)),
    missing.length > 0 && t('profile.brief.missing', { count: missing.length }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The saved answers. Each opens its own question. */
export function AnswerList() {
  const { t } = useWords();
  const navigation = useNavigation();
  const profile = useSelector(selectProfile);
  const now = useNow();
  return (
    <Card $gap="sm" testID="my-answers">
      <Heading>{t('profile.result.answers')}</Heading>
      {QUESTIONS.map((question) => (
        <LinkRow
          key={question}
          label={t(`profile.topic.${question}`)}
          hint={answerInBrief(t, profile, question, now)}
          onPress={() => navigation.push('Eligibility', { question })}
        />
      ))}
      <ActionButton
        kind="quiet"
        label={t('profile.result.again')}
        onPress={() => navigation.setParams({ steps: 'all' })}
      />
      <ActionButton
        kind="quiet"
        icon="document-text-outline"
        label={t('profile.fillFromDocuments')}
        onPress={() => navigation.navigate('DocumentImport')}
      />
    </Card>
  );
}
