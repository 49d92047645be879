import { audienceName, pointsShare } from '@aptcal/core';
import BigNumber from 'bignumber.js';
import { useWords } from '../../hooks/useWords';
import { Body, Column, Note, Strong } from '../common';
import { Cell, Table, TableRow } from './Table';
import { signed, useFolded } from './parts';

const LINES_AT_FIRST = 6;
const NOTHING = '–';

const SHARES = { label: 5, rate: 4, cutoff: 3.2, mine: 2.4 };

function rowNames(words, { label, year, supplyType, audience, noticeCount }) {
  const { t } = words;
  if (noticeCount) return [String(year), t('details.results.notices', { count: noticeCount })];
  const round = t([`details.group.${supplyType}`, `schedule.stage.${supplyType}`]);
  return [label, [round, audience && audienceName(words, audience)].filter(Boolean).join(' · ')];
}

function rateText(t, { competitionRate, shortfall, units, applicants }) {
  // A group that is filled by nomination has no rate.
  if (competitionRate === null && units) return t('details.results.counts', { units, applicants });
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

function ResultLine({ complex, result, columns, points }) {
  const words = useWords();
  const { t } = words;
  const [name, hint] = rowNames(words, result);
  const isOwnCutoff = result.scope === 'own' && result.cutoffPoints !== null;
  const share = isOwnCutoff && pointsShare(complex, parseFloat(result.label));
  const cells = {
    label: (
      <>
        <Body $color="strong">{name}</Body>
        <Note>{hint}</Note>
      </>
    ),
    rate: <Body $right>{rateText(t, result)}</Body>,
    cutoff: (
      <>
        <Body $bold $color="strong">
          {result.cutoffPoints ?? NOTHING}
        </Body>
        {share && <Note $right>{t('details.results.byLot', share)}</Note>}
      </>
    ),
    mine: <Mine points={points} cutoff={result.cutoffPoints} />,
  };
  return (
    <TableRow>
      {columns.map((column) => (
        <Cell key={column} $share={SHARES[column]} $first={column === 'label'}>
          {cells[column]}
        </Cell>
      ))}
    </TableRow>
  );
}

/** One notice's lines, or one area's years. `points` is the user's total, or null. */
export function ResultsTable({ complex, title, results, points }) {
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
      <Table aria-label={title}>
        <TableRow>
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
        </TableRow>
        {shown.map((result, index) => (
          <ResultLine
            key={index}
            complex={complex}
            result={result}
            columns={columns}
            points={points}
          />
        ))}
      </Table>
      {foldButton}
    </Column>
  );
}
