import { useSelector } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import { selectHasChangedAnswers } from '../../store/profile/answers';
import { Card, Title } from '../common';
import { useAnnouncement } from '../common/useAnnouncement';
import { AnswerFields } from './AnswerFields';
import { SaveOnLeaving } from './SaveOnLeaving';

/** One question with the fields `names`. `form` is from `useAnswers`. */
export function QuestionForm({ question, names, form, showsErrors }) {
  const title = useWords().t(`profile.question.${question}`);
  const hasChanges = useSelector(selectHasChangedAnswers);
  useAnnouncement(true, title);
  return (
    <>
      <Title aria-live="polite">{title}</Title>
      <Card>
        <AnswerFields names={names} showsErrors={showsErrors} {...form} />
      </Card>
      <SaveOnLeaving cannotSave={hasChanges && Object.keys(form.reading.errors).length > 0} />
    </>
  );
}
