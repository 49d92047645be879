import { FIELD_NAMES, readAnswers, toAnswers, withConsequences } from '@aptcal/core';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { profileSaved } from '../../store/profile';
import { selectAnswers } from '../../store/profile/answers';
import { ActionButton, Body, Callout, Card, Heading } from '../common';
import { AnswerFields } from './AnswerFields';

/** What the certificates say, to confirm and edit. Saving keeps the other answers, saved or only typed. */
export function ImportedFields({ values, onSaved }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const typed = useSelector(selectAnswers);
  const [edits, setEdits] = useState({});
  const [wasRefused, setRefused] = useState(false);
  const answers = { ...typed, ...withConsequences(typed, toAnswers(values)), ...edits };
  const reading = readAnswers(answers, useNow());
  // An answer that contradicts a new one is shown too, so that it isn't dropped unseen.
  const names = FIELD_NAMES.filter(
    (name) =>
      name in values ||
      name in edits ||
      name in reading.errors ||
      name in reading.doubts ||
      (name.startsWith('residence') && values.residenceRegion),
  );

  function save() {
    if (Object.keys(reading.errors).length) return setRefused(true);
    dispatch(profileSaved({ profile: reading.profile }));
    onSaved();
  }

  return (
    <Card>
      <Heading>{t('profile.documents.confirm')}</Heading>
      <Body>{t('profile.documents.confirmHelp')}</Body>
      <AnswerFields
        names={names}
        answers={answers}
        reading={reading}
        showsErrors={wasRefused}
        onChange={(change) => setEdits({ ...edits, ...withConsequences(answers, change) })}
      />
      {wasRefused && Object.keys(reading.errors).length > 0 && (
        <Callout role="alert" tone="danger" text={t('profile.documents.fixFirst')} />
      )}
      <ActionButton label={t('common.save')} onPress={save} />
    </Card>
  );
}
