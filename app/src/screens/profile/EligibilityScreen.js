import { FIELD_NAMES, PROFILE_FIELDS, QUESTIONS, questionFields, readAnswers } from '@aptcal/core';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ActionButton, Card, Column, Note, Page, Row, Title } from '../../components/common';
import { AnswerFields } from '../../components/profile/AnswerFields';
import { CheckResult } from '../../components/profile/CheckResult';
import { StepProgress } from '../../components/profile/StepProgress';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { answersTyped, profileSaved, selectAnswers, selectProfile } from '../../store/profile';

export function EligibilityScreen({ navigation }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const now = useNow();
  const answers = useSelector(selectAnswers);
  const hasProfile = useSelector(selectProfile) !== null;
  const [{ step, wasRefused, isDone }, setPlace] = useState({ step: 0 });
  if (isDone && hasProfile) return <CheckResult onChangeAnswers={() => setPlace({ step: 0 })} />;

  const question = QUESTIONS[step];
  const names = questionFields(question);
  const isLast = step === QUESTIONS.length - 1;
  const isAnswered = names.some((name) => (answers[name] ?? '') !== '');

  function goOn(change) {
    dispatch(answersTyped(change));
    const { profile, errors } = readAnswers({ ...answers, ...change }, now);
    // A changed birth date can put an answer to another question in the wrong.
    const wrong = (isLast ? FIELD_NAMES : names).find((name) => errors[name]);
    if (wrong) {
      return setPlace({
        step: QUESTIONS.indexOf(PROFILE_FIELDS[wrong].question),
        wasRefused: true,
      });
    }
    if (isLast) dispatch(profileSaved({ profile, settled: FIELD_NAMES }));
    setPlace(isLast ? { step, isDone: true } : { step: step + 1 });
  }

  return (
    <Page>
      <StepProgress step={step + 1} total={QUESTIONS.length} />
      <Title aria-live="polite">{t(`profile.question.${question}`)}</Title>
      <Card>
        <AnswerFields
          names={names}
          answers={answers}
          reading={readAnswers(answers, now)}
          showsErrors={wasRefused}
          onChange={(change) => dispatch(answersTyped(change))}
        />
      </Card>
      <Row>
        <Column $grow>
          <ActionButton
            kind="outlined"
            label={t('profile.back')}
            disabled={step === 0}
            onPress={() => setPlace({ step: step - 1 })}
          />
        </Column>
        <Column $grow>
          <ActionButton
            label={t(isLast ? 'profile.finish' : 'profile.next')}
            onPress={() => goOn({})}
          />
        </Column>
      </Row>
      <ActionButton
        kind="quiet"
        label={t(isAnswered ? 'profile.clearAndSkip' : 'profile.skip')}
        onPress={() => goOn(Object.fromEntries(names.map((name) => [name, null])))}
      />
      <ActionButton
        kind="quiet"
        icon="document-text-outline"
        label={t('profile.fillFromDocuments')}
        onPress={() => navigation.navigate('DocumentImport')}
      />
      <Note $center>{t('profile.staysHere')}</Note>
    </Page>
  );
}
