import { criterionKey, sumRentalScore } from '@aptcal/core';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import { scoreChoicesDropped, scoreOptionChosen, selectScoreChoices } from '../../store/details';
import {
  ActionButton,
  Callout,
  Card,
  Chip,
  Column,
  Divider,
  Figure,
  Heading,
  Note,
  Row,
  Strong,
} from '../common';
import { ScoreCriterion } from './ScoreCriterion';
import { PageNote, SeeAnnouncement } from './parts';

const criterionKeys = (table) => table.criteria.map((criterion) => criterionKey(table, criterion));

function ScoreForm({ table, choices, onChoose }) {
  const { t } = useWords();
  const { total, unanswered } = sumRentalScore(table, choices);
  return (
    <>
      {criterionKeys(table).map((key, index) => (
        <ScoreCriterion
          key={index}
          criterion={table.criteria[index]}
          choice={choices[key]}
          onChoose={(choice) => onChoose(key, choice)}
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

export function RentalScoreCard({ complexId, tables }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const choices = useSelector((state) => selectScoreChoices(state, complexId));
  const [chosen, choose] = useState(null);
  const begun = tables.find((one) => criterionKeys(one).some((key) => key in choices));
  const table = tables[chosen] ?? begun ?? tables[0];
  const current = tables.flatMap(criterionKeys);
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
        <Row
          role="radiogroup"
          aria-label={t('details.score.tables')}
          $wrap
          $gap="sm"
          $rowGap="none"
        >
          {tables.map((one, index) => (
            <Chip
              key={index}
              role="radio"
              label={tableTitle(one)}
              selected={one === table}
              onPress={() => choose(index)}
            />
          ))}
        </Row>
      )}
      {tables.length === 1 && table.title ? <Strong>{table.title}</Strong> : null}
      <PageNote page={table?.page} />
      {table?.lottery && <Figure>{t('details.score.lottery')}</Figure>}
      {table && !table.lottery && (
        <ScoreForm table={table} choices={choices} onChoose={chooseOption} />
      )}
    </Card>
  );
}
