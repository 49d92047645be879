import {
  groupedBy,
  isWonByPoints,
  pointsOn,
  regionName,
  resultsFor,
  shortTypeName,
} from '@aptcal/core';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useKeptDetails } from '../../hooks/useDetails';
import { useToday } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { selectProfile } from '../../store/profile';
import { ActionButton, Body, Card, Heading, Note, Row } from '../common';
import { PointsShare } from './PointsShare';
import { ResultsTable } from './ResultsTable';
import { dottedDay } from './parts';

const groupTitle = (t, { scope, label, noticeDate }) =>
  t(`details.results.scope.${scope}`, {
    name: scope === 'region' ? regionName({ t }, label) : label,
    day: noticeDate && dottedDay(noticeDate),
  });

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

/** With a `unitType`, a notice's lines are only that type's. */
export function PastResultsCard({ complex, unitType }) {
  const { t } = useWords();
  const profile = useSelector(selectProfile);
  const today = useToday();
  const details = useKeptDetails(complex.id);
  if (!details) return null;
  const results = resultsFor(details.pastResults, unitType);
  // Points are counted as of the day that a notice is published.
  const day = complex.noticeDate ?? today;
  const hasCutoffs = results.some(({ cutoffPoints }) => cutoffPoints !== null);
  const usesPoints =
    isWonByPoints(complex) ||
    results.some(({ scope, cutoffPoints }) => scope === 'own' && cutoffPoints !== null);
  const points = (usesPoints ? pointsOn(profile, day)?.total : null) ?? null;
  const tables = groupedBy(results, (result) => groupTitle(t, result));
  const notes = [
    results.some(({ noticeCount }) => noticeCount) && t('details.results.areaNote'),
    results.some(({ units }) => units) && t('details.results.specialNote'),
    hasCutoffs && usesPoints && t('details.results.belowCutoff'),
    hasCutoffs && !usesPoints && t('details.results.noPoints'),
    t('details.source', {
      source: t(complex.sample ? 'details.sample' : 'details.results.source'),
    }),
  ];

  return (
    <Card testID="past-results">
      <Row $spread $wrap $rowGap="none">
        <Heading>{t('details.results.title')}</Heading>
        {unitType && <Note>{shortTypeName(unitType)}</Note>}
      </Row>
      {results.length === 0 && <Body>{t('details.results.none')}</Body>}
      {hasCutoffs && usesPoints && <PointsNote points={points} day={day} />}
      <PointsShare complex={complex} unitType={unitType} />
      {[...tables].map(([title, lines]) => (
        <ResultsTable key={title} complex={complex} title={title} results={lines} points={points} />
      ))}
      {results.length > 0 && <Note>{notes.filter(Boolean).join(' ')}</Note>}
    </Card>
  );
}
