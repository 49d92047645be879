import { readAnswers, withConsequences } from '@aptcal/core';
import { useDispatch, useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { answersTyped } from '../../store/profile';
import { selectAnswers } from '../../store/profile/answers';

/** The check's fields as typed, what `readAnswers` makes of them, and a way to change some. */
export function useAnswers() {
  const dispatch = useDispatch();
  const answers = useSelector(selectAnswers);
  return {
    answers,
    reading: readAnswers(answers, useNow()),
    onChange: (change) => dispatch(answersTyped(withConsequences(answers, change))),
  };
}
