import {
  HOUSING_TYPES,
  REGIONS,
  SUPPLY_TYPES,
  UNRANKED_STAGES,
  isWithin,
  placesIn,
  withToggled,
} from '@aptcal/core';
import { useState } from 'react';
import { useWords } from '../../hooks/useWords';
import { themedStyles } from '../../theme/themedStyles';
import { areaRangeName, nameOfPlace, priceCeilingName, supplyName } from '../../utils/filterNames';
import { Chip, ChipRow, LightText, LightView } from '../common';
import { TextButton } from './TextButton';

const EOK = 100_000_000;
// Loan and tax rules turn at 6, 9, 12 and 15억. The lowest two are for deposits.
const PRICE_CEILINGS = [0.5, 1, 3, 5, 6, 7, 9, 10, 12, 15].map((count) => count * EOK);
// The usual type names, and the limits that supply rules use.
const AREA_LIMITS = { minArea: [39, 59, 74, 84, 100], maxArea: [40, 60, 85, 102, 135] };
const RANKED_SUPPLIES = SUPPLY_TYPES.filter((supply) => !UNRANKED_STAGES.includes(supply));

const useStyles = themedStyles(({ colors, type, space }) => ({
  group: { gap: space.hair },
  title: { ...type.strong, color: colors.strong },
  note: { ...type.note, color: colors.muted },
  beneath: {
    marginLeft: space.sm,
    paddingLeft: space.lg,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
  },
}));

const Beneath = (props) => <LightView role="group" style={useStyles().beneath} {...props} />;

function Group({ name, role = 'group', children }) {
  const styles = useStyles();
  const title = useWords().t(`searches.group.${name}`);
  return (
    <LightView role={role} aria-label={title} style={styles.group}>
      <LightText style={styles.title}>{title}</LightText>
      {children}
    </LightView>
  );
}

const toggles = ({ filters, onChange }, group, choices, nameOf) =>
  choices.map((choice) => (
    <Chip
      key={choice}
      label={nameOf(choice)}
      selected={filters[group].includes(choice)}
      onPress={() => onChange(withToggled(filters, group, [choice]))}
    />
  ));

/** The districts of a chosen region or city. They stay folded, since 경기 alone has 31. */
function Districts({ form, place }) {
  const words = useWords();
  const { districts } = form.filters;
  const [isOpen, setOpen] = useState(
    districts.some((district) => district !== place && isWithin(district, place)),
  );
  const inner = placesIn(place);
  if (!inner.length) return null;
  const title = words.t('searches.group.districts', { place: nameOfPlace(words, place) });
  return (
    <Beneath aria-label={title}>
      <TextButton
        icon={isOpen ? 'chevron-down' : 'chevron-forward'}
        label={title}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <>
          <ChipRow>{toggles(form, 'districts', inner, (one) => one.split(' ').at(-1))}</ChipRow>
          {inner
            .filter((city) => districts.includes(city))
            .map((city) => (
              <Districts key={city} form={form} place={city} />
            ))}
        </>
      )}
    </Beneath>
  );
}

function Supplies({ form }) {
  const styles = useStyles();
  const words = useWords();
  const { filters, onChange } = form;
  const nameOf = (supply) => supplyName(words, supply);
  const kinds = UNRANKED_STAGES.filter((kind) => filters.supplyTypes.includes(kind));
  return (
    <Group name="supplyTypes">
      <ChipRow>
        {toggles(form, 'supplyTypes', RANKED_SUPPLIES, nameOf)}
        {toggles(form, 'households', ['youth'], nameOf)}
        <Chip
          label={nameOf('family')}
          selected={kinds.length === UNRANKED_STAGES.length}
          onPress={() => onChange(withToggled(filters, 'supplyTypes', UNRANKED_STAGES))}
        />
      </ChipRow>
      <Beneath aria-label={words.t('searches.group.family')}>
        <LightText style={styles.note}>{words.t('searches.group.family')}</LightText>
        <ChipRow>{toggles(form, 'supplyTypes', UNRANKED_STAGES, nameOf)}</ChipRow>
      </Beneath>
    </Group>
  );
}

function Limit({ name, limits, value, nameOf, onChoose }) {
  const { t } = useWords();
  return (
    <Group name={name} role="radiogroup">
      <ChipRow>
        {[null, ...limits].map((limit) => (
          <Chip
            key={limit}
            role="radio"
            label={limit ? nameOf(limit) : t('searches.any')}
            selected={limit === value}
            onPress={() => onChoose(limit)}
          />
        ))}
      </ChipRow>
    </Group>
  );
}

/** Every filter on the offer itself. `onChange` gets all of `filters` again. */
export function FilterFields({ filters, onChange }) {
  const words = useWords();
  const form = { filters, onChange };

  function chooseArea(end, limit) {
    const chosen = { ...filters, [end]: limit };
    const isEmpty = chosen.minArea > (chosen.maxArea ?? Infinity);
    onChange(isEmpty ? { ...filters, minArea: null, maxArea: null, [end]: limit } : chosen);
  }

  return (
    <>
      <Group name="regions">
        <ChipRow>{toggles(form, 'regions', REGIONS, (one) => nameOfPlace(words, one))}</ChipRow>
        {filters.regions.map((region) => (
          <Districts key={region} form={form} place={region} />
        ))}
      </Group>
      <Supplies form={form} />
      <Group name="housingTypes">
        <ChipRow>
          {toggles(form, 'housingTypes', HOUSING_TYPES, (type) =>
            words.t(`schedule.housingType.${type}`),
          )}
        </ChipRow>
      </Group>
      <Limit
        name="maxPrice"
        limits={PRICE_CEILINGS}
        value={filters.maxPrice}
        nameOf={(limit) => priceCeilingName(words, limit)}
        onChoose={(maxPrice) => onChange({ ...filters, maxPrice })}
      />
      {Object.entries(AREA_LIMITS).map(([end, limits]) => (
        <Limit
          key={end}
          name={end}
          limits={limits}
          value={filters[end]}
          nameOf={(limit) => areaRangeName(words, { [end]: limit })}
          onChoose={(limit) => chooseArea(end, limit)}
        />
      ))}
    </>
  );
}
