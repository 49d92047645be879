import {
  formatWon,
  groupedBy,
  inPyeong,
  shortTypeName,
  specialUnitsOf,
  unitTypeColumns,
  unitTypeKey,
} from '@aptcal/core';
import styled from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
import { Body, Column, Icon, Note, Row, Touchable } from '../common';
import { squareMetres, useFolded } from '../details/parts';

const TYPES_AT_FIRST = 6;
const UNKNOWN = '–';

const COUNTS = {
  general: ({ generalUnits }) => generalUnits,
  special: specialUnitsOf,
  total: ({ units }) => units,
};

// Where the figures do not fit beside a type's name, they go under it.
const line = ({ theme }) => ({
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  columnGap: theme.space.xs,
  margin: `0 ${-theme.space.md}px`,
  padding: `${theme.space.xs}px ${theme.space.md}px`,
});
const Head = styled.View.attrs({ 'aria-hidden': true })(line);
const Choice = styled(Touchable)(({ theme, $isChosen }) => ({
  ...line({ theme }),
  minHeight: theme.touchTarget,
  borderRadius: theme.radius.control,
  backgroundColor: $isChosen ? theme.tones.info.fill : 'transparent',
}));
const NameCell = styled.View({ flexGrow: 1, flexShrink: 1, flexBasis: 56 });
const Figures = styled(Row).attrs({ $gap: 'none' })({ marginLeft: 'auto', maxWidth: '100%' });
const MoneyCell = styled.View({ flexShrink: 1, alignItems: 'flex-end' });
const CountCell = styled.View(({ theme }) => ({
  minWidth: 50,
  paddingLeft: theme.space.md,
  alignItems: 'flex-end',
}));

const plainWon = (amount) =>
  amount === null ? UNKNOWN : formatWon(amount).replace(/만 원$/, '만');

export const areasText = (t, { areaM2, supplyAreaM2 }) =>
  [
    areaM2 && `${squareMetres(areaM2)}㎡`,
    supplyAreaM2 && t('complex.types.pyeong', { count: inPyeong(supplyAreaM2) }),
  ]
    .filter(Boolean)
    .join(' · ');

function TypeRow({ unitType, columns: { money, counts }, isChosen, onChoose }) {
  const { t } = useWords();
  const name = shortTypeName(unitType);
  const areas = areasText(t, unitType);
  const amount = money && plainWon(money === 'rent' ? unitType.deposit : unitType.price);
  const monthly =
    unitType.monthlyRent !== null &&
    t('complex.types.monthly', { amount: plainWon(unitType.monthlyRent) });
  const countOf = (column) => COUNTS[column](unitType) ?? UNKNOWN;
  const spoken = (column, value) => `${t(`complex.types.column.${column}`)} ${value}`;
  return (
    <Choice
      role="radio"
      aria-checked={isChosen}
      $isChosen={isChosen}
      onPress={() => onChoose(unitType)}
    >
      <NameCell>
        <Row $gap="xs">
          <Body $bold $color={isChosen ? 'link' : 'strong'}>
            {name}
          </Body>
          {isChosen && <Icon name="checkmark" size={16} color="link" />}
        </Row>
        <Note $color="body">{areas}</Note>
      </NameCell>
      <Figures>
        {money && (
          <MoneyCell>
            <Body aria-label={spoken(money, amount)} $right $bold={isChosen} $color="strong">
              {amount}
            </Body>
            {monthly && <Note $color="body">{monthly}</Note>}
          </MoneyCell>
        )}
        {counts.map((column) => (
          <CountCell key={column}>
            <Body aria-label={spoken(column, countOf(column))} $color="strong">
              {countOf(column)}
            </Body>
          </CountCell>
        ))}
      </Figures>
    </Choice>
  );
}

/** A complex's types, of which one is chosen. A long list is folded, and keeps the chosen one. */
export function UnitTypeTable({ complex, unitTypes, unitType: chosen, onChoose }) {
  const { t } = useWords();
  const [first, foldButton] = useFolded(unitTypes, TYPES_AT_FIRST);
  const shown = unitTypes.filter((type) => type === chosen || first.includes(type));
  const columns = unitTypeColumns(complex, unitTypes);
  const heading = (column) => <Note $right>{t(`complex.types.column.${column}`)}</Note>;
  return (
    <Column $gap="none">
      <Head>
        <NameCell>
          <Note>{t('complex.types.column.area')}</Note>
        </NameCell>
        <Figures>
          {columns.money && <MoneyCell>{heading(columns.money)}</MoneyCell>}
          {columns.counts.map((column) => (
            <CountCell key={column}>{heading(column)}</CountCell>
          ))}
        </Figures>
      </Head>
      <Column role="radiogroup" aria-label={t('complex.types.title')} $gap="none">
        {Array.from(
          groupedBy(shown, ({ estate }) => estate),
          ([estate, types]) => (
            <Column key={estate} $gap="none">
              {estate && <Note $bold>{estate}</Note>}
              {types.map((type) => (
                <TypeRow
                  key={unitTypeKey(type)}
                  unitType={type}
                  columns={columns}
                  isChosen={type === chosen}
                  onChoose={onChoose}
                />
              ))}
            </Column>
          ),
        )}
      </Column>
      {foldButton}
    </Column>
  );
}
