import {
  NO_OPTION,
  choiceKeys,
  offeredCriteria,
  standingQuestions,
  sumRentalScore,
} from '@aptcal/core';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useKeptDetails } from '../../hooks/useDetails';
import { useWords } from '../../hooks/useWords';
import { scoreChoicesDropped, scoreOptionChosen, selectScoreChoices } from '../../store/details';
import {
  ActionButton,
  Callout,
  Card,
  Chip,
  ChipRow,
  Column,
  Divider,
  Figure,
  Heading,
  Note,
  Strong,
} from '../common';
import { ScoreCriterion } from './ScoreCriterion';
import { PageNote, SeeAnnouncement } from './parts';

const SCORED_TYPES = ['publicRental', 'happyHousing'];

function StandingQuestion({ question: { kind, names }, choice, onChoose }) {
  const { t } = useWords();
  const options = [...names.entries(), [NO_OPTION, t(`details.score.other.${kind}`)]];
  return (
    <Column role="radiogroup" aria-label={t(`details.score.ask.${kind}`)} $gap="none">
      <Strong>{t(`details.score.ask.${kind}`)}</Strong>
      <ChipRow>
        {options.map(([index, name]) => (
          <Chip
            key={index}
            role="radio"
            label={name}
            selected={index === choice}
            onPress={() => onChoose(index)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}

function Criteria({ table, choices, onChoose }) {
  const { t } = useWords();
  const criteria = offeredCriteria(table, choices);
  if (!criteria) return <Note>{t('details.score.standingFirst')}</Note>;
  const { total, unanswered } = sumRentalScore(table, choices);
  return (
    <>
      {criteria.map((criterion) => (
        <ScoreCriterion
          key={criterion.key}
          criterion={criterion}
          choice={choices[criterion.key]}
          onChoose={(choice) => onChoose(criterion.key, choice)}
        />
      ))}
      <Divider />
      <Column role="status" $gap="hair">
        <Figure $color="link">{t('details.score.total', { count: total })}</Figure>
        {unanswered > 0 && <Note>{t('details.score.unanswered', { count: unanswered })}</Note>}
      </Column>
      <Note>{t('details.score.note')}</Note>
    </>
  );
}

function ScoreTables({ complexId, tables }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const choices = useSelector((state) => selectScoreChoices(state, complexId));
  const [chosen, choose] = useState(null);
  const begun = tables.find((one) => choiceKeys(one).some((key) => key in choices));
  const table = tables[chosen] ?? begun ?? tables[0];
  const current = tables.flatMap(choiceKeys);
  const outdated = Object.keys(choices).filter((key) => !current.includes(key));
  const tableTitle = (one) =>
    one.title || t('details.score.table', { number: tables.indexOf(one) + 1 });

  function chooseOption(key, choice) {
    choose(tables.indexOf(table));
    dispatch(scoreOptionChosen({ complexId, key, choice }));
  }

  return (
    <Card testID="rental-score">
      <Heading>{t('details.score.title')}</Heading>
      {!table && <SeeAnnouncement reason={t('details.score.missing')} />}
      {table && outdated.length > 0 && (
        <Callout tone="warning" text={t('details.score.changed')}>
          <ActionButton
            kind="quiet"
            label={t('common.close')}
            onPress={() => dispatch(scoreChoicesDropped({ complexId, keys: outdated }))}
          />
        </Callout>
      )}
      {tables.length > 1 && (
        <ChipRow role="radiogroup" aria-label={t('details.score.tables')}>
          {tables.map((one, index) => (
            <Chip
              key={index}
              role="radio"
              label={tableTitle(one)}
              selected={one === table}
              onPress={() => choose(index)}
            />
          ))}
        </ChipRow>
      )}
      {tables.length === 1 && table.title ? <Strong>{table.title}</Strong> : null}
      <PageNote page={table?.page} />
      {table?.lottery && <Figure>{t('details.score.lottery')}</Figure>}
      {table && !table.lottery && (
        <>
          {standingQuestions(table).map((question) => (
            <StandingQuestion
              key={question.key}
              question={question}
              choice={choices[question.key]}
              onChoose={(choice) => chooseOption(question.key, choice)}
            />
          ))}
          <Criteria table={table} choices={choices} onChoose={chooseOption} />
        </>
      )}
    </Card>
  );
}

/** Nothing for a kind of home that is never scored. */
export function RentalScoreCard({ complex }) {
  const tables = useKeptDetails(complex.id)?.scoreTables;
  const isScored = tables && (tables.length > 0 || SCORED_TYPES.includes(complex.housingType));
  return isScored ? <ScoreTables key={complex.id} complexId={complex.id} tables={tables} /> : null;
}
