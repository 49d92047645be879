import { distinct, questionFields } from '@aptcal/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import { saveAnswers } from '../../store/profile/answers';
import { showToast } from '../../utils/showToast';
import { ActionButton, Note, Page } from '../common';
import { QuestionForm } from './QuestionForm';
import { useAnswers } from './useAnswers';

/** Changes the answer to one question. Another answer that it contradicts joins the form. */
export function OneAnswer({ question }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const form = useAnswers();
  const [refused, setRefused] = useState([]);
  const names = distinct([...questionFields(question), ...refused]);
  const isDoubted = names.some((name) => form.reading.doubts[name]);

  function save() {
    const wrong = Object.keys(dispatch(saveAnswers()));
    if (wrong.length > 0) return setRefused(distinct([...refused, ...wrong]));
    showToast(t('profile.leaving.saved'));
    navigation.goBack();
  }

  return (
    <Page>
      <QuestionForm
        question={question}
        names={names}
        form={form}
        showsErrors={refused.length > 0}
      />
      <ActionButton label={t(isDoubted ? 'profile.doubt.confirm' : 'common.save')} onPress={save} />
      <Note $center>{t('profile.staysHere')}</Note>
    </Page>
  );
}
