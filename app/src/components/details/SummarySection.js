import { distinct } from '@aptcal/core';
import { useState } from 'react';
import styled from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
import { Body, Column, Icon, Note, Row, Touchable } from '../common';
import { Cell, Table, TableRow } from './Table';
import { PageNote, useFolded } from './parts';
import { LABEL_JOINT } from './summarySections';

const ROWS_AT_FIRST = 6;
// Folding anything this short would save no room.
const LONGEST_UNFOLDED = 60;

const Frame = styled(Column)(({ theme, $isOpen }) => ({
  paddingBottom: $isOpen ? theme.space.md : 0,
  borderTopWidth: 1,
  borderColor: theme.colors.border,
}));
const head = ({ theme }) => ({
  minHeight: theme.touchTarget,
  flexDirection: 'row',
  alignItems: 'center',
  gap: theme.space.md,
  padding: `${theme.space.sm}px 0`,
});
const FoldingHead = styled(Touchable)(head);
const PlainHead = styled.View(head);
const Bullet = styled(Body).attrs({ 'aria-hidden': true, children: '·' })({ flexShrink: 0 });

function Item({ text }) {
  return (
    <Row $top $gap="sm">
      <Bullet />
      <Body>{text.replace(/^- /, '')}</Body>
    </Row>
  );
}

function PriceTable({ label, rows }) {
  const { t } = useWords();
  const columns = distinct(rows.flatMap(({ cells }) => Object.keys(cells)));
  return (
    <Table aria-label={label}>
      <TableRow>
        {[t('details.results.column.label'), ...columns].map((column, index) => (
          <Cell key={column} role="columnheader" $share={1} $first={index === 0}>
            <Note>{column}</Note>
          </Cell>
        ))}
      </TableRow>
      {rows.map(({ name, cells }, index) => (
        <TableRow key={index}>
          <Cell $share={1} $first>
            <Body>{name}</Body>
          </Cell>
          {columns.map((column) => (
            <Cell key={column} $share={1}>
              <Body $right $color="strong">
                {cells[column] ?? '–'}
              </Body>
            </Cell>
          ))}
        </TableRow>
      ))}
    </Table>
  );
}

function FigureTable({ label, rows }) {
  return (
    <Table aria-label={label}>
      {rows.map(({ name, value }, index) => (
        <TableRow key={index}>
          <Cell role="rowheader" $share={1} $first>
            <Body>{name}</Body>
          </Cell>
          <Cell $share={2}>
            <Body $right $color="strong">
              {value}
            </Body>
          </Cell>
        </TableRow>
      ))}
    </Table>
  );
}

const Lists = ({ rows }) =>
  rows.map(({ name, lines }, index) => (
    <Column key={index} $gap="hair">
      {name ? <Note $bold>{name}</Note> : null}
      {lines.map((line, at) => (
        <Item key={at} text={line} />
      ))}
    </Column>
  ));

const Texts = ({ rows }) =>
  rows.length === 1 ? (
    <Body>{rows[0].text}</Body>
  ) : (
    rows.map(({ text }, index) => <Item key={index} text={text} />)
  );

const BLOCKS = { price: PriceTable, figure: FigureTable, list: Lists, text: Texts };

/** Neighbours of one kind, in their printed order. */
function runsOf(rows) {
  const runs = [];
  for (const row of rows) {
    if (runs.at(-1)?.[0].kind === row.kind) runs.at(-1).push(row);
    else runs.push([row]);
  }
  return runs;
}

function Rows({ label, rows, pages }) {
  const [shown, foldButton] = useFolded(rows, ROWS_AT_FIRST);
  return (
    <>
      {runsOf(shown).map((run, index) => {
        const Block = BLOCKS[run[0].kind];
        return <Block key={index} label={label} rows={run} />;
      })}
      {foldButton}
      <PageNote page={pages.join(', ')} />
    </>
  );
}

/** Neighbours differ at the end of their labels, so that part leads. */
function Label({ label }) {
  const parts = label.split(LABEL_JOINT);
  return (
    <Column $grow $gap="none">
      <Body $bold $color="strong">
        {parts.at(-1)}
      </Body>
      {parts.length > 1 && <Note>{parts.slice(0, -1).join(LABEL_JOINT)}</Note>}
    </Column>
  );
}

export function SummarySection({ section, startsOpen }) {
  const [isUnfolded, setUnfolded] = useState(startsOpen);
  const { label, rows } = section;
  const isShort = rows.length === 1 && rows[0].text?.length <= LONGEST_UNFOLDED;
  const isOpen = isShort || isUnfolded;
  return (
    <Frame $gap="xs" $isOpen={isOpen}>
      {isShort ? (
        <PlainHead>
          <Label label={label} />
        </PlainHead>
      ) : (
        <FoldingHead aria-expanded={isOpen} onPress={() => setUnfolded(!isOpen)}>
          <Label label={label} />
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
        </FoldingHead>
      )}
      {isOpen && <Rows {...section} />}
    </Frame>
  );
}
