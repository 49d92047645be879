import { audienceName } from '@aptcal/core';
import BigNumber from 'bignumber.js';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
import { Body, Column, Note, Strong } from '../common';
import { signed, useFolded } from './parts';

const LINES_AT_FIRST = 6;
const NOTHING = '–';

const Line = styled.View.attrs({ role: 'row' })(({ theme }) => ({
  flexDirection: 'row',
  alignItems: 'center',
  gap: 6,
  padding: '6px 0',
  borderBottomWidth: 1,
  borderColor: theme.colors.border,
}));
const Cell = styled.View(({ $share, $first }) => ({
  flex: $share,
  alignItems: $first ? 'flex-start' : 'flex-end',
}));
const SHARES = { label: 5, rate: 4, cutoff: 2.6, mine: 2.4 };

function rowNames(words, { label, year, supplyType, audience, noticeCount }) {
  const { t } = words;
  if (noticeCount) return [String(year), t('details.results.notices', { count: noticeCount })];
  const round = t([`details.results.group.${supplyType}`, `schedule.stage.${supplyType}`]);
  return [label, [round, audience && audienceName(words, audience)].filter(Boolean).join(' · ')];
}

function rateText(t, { competitionRate, shortfall }) {
  if (shortfall)
    return t('details.results.shortfall', { units: new BigNumber(shortfall).toFormat() });
  return competitionRate === null ? NOTHING : `${new BigNumber(competitionRate).toFormat(2)}:1`;
}

function Mine({ points, cutoff }) {
  if (cutoff === null) return <Body>{NOTHING}</Body>;
  return (
    <>
      <Body $color="strong">{points}</Body>
      <Note $bold $color={points >= cutoff ? 'success' : 'body'}>
        {signed(points - cutoff)}
      </Note>
    </>
  );
}

function ResultLine({ result, columns, points }) {
  const words = useWords();
  const { t } = words;
  const [name, hint] = rowNames(words, result);
  const cells = {
    label: (
      <>
        <Body $color="strong">{name}</Body>
        <Note>{hint}</Note>
      </>
    ),
    rate: <Body>{rateText(t, result)}</Body>,
    cutoff: (
      <Body $bold $color="strong">
        {result.cutoffPoints ?? NOTHING}
      </Body>
    ),
    mine: <Mine points={points} cutoff={result.cutoffPoints} />,
  };
  return (
    <Line>
      {columns.map((column) => (
        <Cell key={column} role="cell" $share={SHARES[column]} $first={column === 'label'}>
          {cells[column]}
        </Cell>
      ))}
    </Line>
  );
}

/** One notice's lines, or one area's years. `points` is the user's total, or null. */
export function ResultsTable({ title, results, points }) {
  const { t } = useWords();
  const [shown, foldButton] = useFolded(results, LINES_AT_FIRST);
  const hasCutoffs = results.some(({ cutoffPoints }) => cutoffPoints !== null);
  const columns = [
    'label',
    'rate',
    hasCutoffs && 'cutoff',
    hasCutoffs && points !== null && 'mine',
  ].filter(Boolean);
  const headingKey = (column) => (column === 'label' && results[0].noticeCount ? 'year' : column);
  return (
    <Column $gap="none">
      <Strong>{title}</Strong>
      <View role="table" aria-label={title}>
        <Line>
          {columns.map((column) => (
            <Cell
              key={column}
              role="columnheader"
              $share={SHARES[column]}
              $first={column === 'label'}
            >
              <Note>{t(`details.results.column.${headingKey(column)}`)}</Note>
            </Cell>
          ))}
        </Line>
        {shown.map((result, index) => (
          <ResultLine key={index} result={result} columns={columns} points={points} />
        ))}
      </View>
      {foldButton}
    </Column>
  );
}
