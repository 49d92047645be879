import { firstAndMore } from '@aptcal/core';
import { useDispatch, useSelector } from 'react-redux';
import { useActOutcome } from '../../hooks/useAct';
import { useWords } from '../../hooks/useWords';
import { confirmAct, questionClosed, selectQuestion } from '../../store/acts';
import { ConfirmSheet } from '../common';

/** Asks before an act that could cost a home. */
export function QuestionSheet() {
  const words = useWords();
  const { t } = words;
  const dispatch = useDispatch();
  const report = useActOutcome();
  const question = useSelector(selectQuestion);
  if (!question) return null;
  const { act, reason, names } = question;
  const values = {
    name: firstAndMore(words, names),
    answer: act.status && t(`acts.answer.${act.status}`),
  };
  return (
    <ConfirmSheet
      title={t([`acts.ask.${reason}`, `acts.ask.${act.type}`], values)}
      text={t(`acts.why.${reason}`, values)}
      confirmLabel={t(`acts.confirm.${act.type}`, values)}
      onConfirm={() => report(dispatch(confirmAct()))}
      onClose={() => dispatch(questionClosed())}
    />
  );
}
