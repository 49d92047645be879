import { groupedBy, pointsOn } from '@aptcal/core';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useToday } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { selectProfile } from '../../store/profile';
import { ActionButton, Body, Card, Heading, Note } from '../common';
import { ResultsTable } from './ResultsTable';
import { dottedDay } from './parts';

const groupTitle = (t, { scope, label, noticeDate }) =>
  t(`details.results.scope.${scope}`, { name: label, day: noticeDate && dottedDay(noticeDate) });

/** 국민주택 is won by savings and unranked offers by lottery, so there the points would mislead. */
const isWonByPoints = ({ offer, housingType, rules }, results) =>
  results.some(({ scope, cutoffPoints }) => scope === 'own' && cutoffPoints !== null) ||
  (offer === 'ranked' && !(rules.national ?? housingType === 'publicApt'));

function PointsNote({ points, day }) {
  const { t } = useWords();
  const navigation = useNavigation();
  if (points !== null) {
    return <Body>{t('details.results.myPoints', { points, day: dottedDay(day) })}</Body>;
  }
  return (
    <ActionButton
      kind="outlined"
      label={t('details.results.addPoints')}
      onPress={() => navigation.navigate('Eligibility')}
    />
  );
}

export function PastResultsCard({ complex, results }) {
  const { t } = useWords();
  const profile = useSelector(selectProfile);
  const today = useToday();
  // Points are counted as of the day that a notice is published.
  const day = complex.noticeDate ?? today;
  const hasCutoffs = results.some(({ cutoffPoints }) => cutoffPoints !== null);
  const usesPoints = isWonByPoints(complex, results);
  const points = (usesPoints ? pointsOn(profile, day)?.total : null) ?? null;
  const tables = groupedBy(results, (result) => groupTitle(t, result));
  const notes = [
    results.some(({ noticeCount }) => noticeCount) && t('details.results.areaNote'),
    hasCutoffs && !usesPoints && t('details.results.noPoints'),
    t('details.source', {
      source: t(complex.sample ? 'details.sample' : 'details.results.source'),
    }),
  ];

  return (
    <Card testID="past-results" $gap="">
      <Heading>{t('details.results.title')}</Heading>
      {results.length === 0 && <Body>{t('details.results.none')}</Body>}
      {hasCutoffs && usesPoints && <PointsNote points={points} day={day} />}
      {[...tables].map(([title, lines]) => (
        <ResultsTable key={title} title={title} results={lines} points={points} />
      ))}
      {results.length > 0 && <Note>{notes.filter(Boolean).join(' ')}</Note>}
    </Card>
  );
}
