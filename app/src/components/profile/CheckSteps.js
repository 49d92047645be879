import { FIELD_NAMES, PROFILE_FIELDS, QUESTIONS, questionFields } from '@aptcal/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import { saveAnswers } from '../../store/profile/answers';
import { ActionButton, Column, Note, Page, Row } from '../common';
import { QuestionForm } from './QuestionForm';
import { StepProgress } from './StepProgress';
import { useAnswers } from './useAnswers';

/** The eight questions, one at a time. */
export function CheckSteps({ onFinished }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const form = useAnswers();
  const [{ step, wasRefused }, setPlace] = useState({ step: 0 });
  const question = QUESTIONS[step];
  const names = questionFields(question);
  const isLast = step === QUESTIONS.length - 1;
  const isAnswered = names.some((name) => (form.answers[name] ?? '') !== '');
  const isDoubted = names.some((name) => form.reading.doubts[name]);

  function finish() {
    // A changed birth date can put an answer to another question in the wrong.
    const errors = dispatch(saveAnswers());
    const wrong = FIELD_NAMES.find((name) => errors[name]);
    if (!wrong) return onFinished();
    setPlace({ step: QUESTIONS.indexOf(PROFILE_FIELDS[wrong].question), wasRefused: true });
  }
  const goOn = () => (isLast ? finish() : setPlace({ step: step + 1 }));

  function next() {
    if (names.some((name) => form.reading.errors[name])) setPlace({ step, wasRefused: true });
    else goOn();
  }

  function skip() {
    form.onChange(Object.fromEntries(names.map((name) => [name, null])));
    goOn();
  }

  return (
    <Page>
      <StepProgress step={step + 1} total={QUESTIONS.length} />
      <QuestionForm question={question} names={names} form={form} showsErrors={wasRefused} />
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
            label={t(
              isDoubted ? 'profile.doubt.confirm' : isLast ? 'profile.finish' : 'common.next',
            )}
            onPress={next}
          />
        </Column>
      </Row>
      <ActionButton
        kind="quiet"
        label={t(isAnswered ? 'profile.clearAndSkip' : 'common.skip')}
        onPress={skip}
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
