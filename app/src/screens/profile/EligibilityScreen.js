import { QUESTIONS } from '@aptcal/core';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { CheckResult } from '../../components/profile/CheckResult';
import { CheckSteps } from '../../components/profile/CheckSteps';
import { OneAnswer } from '../../components/profile/OneAnswer';
import { selectProfile } from '../../store/profile';

/**
 * The eight steps, or with a profile its result and answers. The route's `question` opens one
 * answer, and its `steps` all eight again.
 */
export function EligibilityScreen({ navigation, route }) {
  const { question, steps } = route.params ?? {};
  const hasProfile = useSelector(selectProfile) !== null;
  // Documents can make a profile while the first check is still under way.
  const [phase, setPhase] = useState(hasProfile ? 'returned' : 'first');

  function finish() {
    setPhase('finished');
    navigation.setParams({ steps: undefined });
  }

  if (QUESTIONS.includes(question)) return <OneAnswer question={question} />;
  if (steps || phase === 'first' || !hasProfile) return <CheckSteps onFinished={finish} />;
  return <CheckResult leadsWithAnswers={phase === 'returned'} />;
}
