import { MOST_POINTS, POINT_FIELDS, pointInputsOn, pointsFromTyped } from '@aptcal/core';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  ActionButton,
  Body,
  Card,
  Note,
  Page,
  Row,
  Strong,
  TextField,
  Title,
} from '../../components/common';
import { useToday } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { selectProfile } from '../../store/profile';

const PARTS = ['homeless', 'dependants', 'account'];

function Score({ points }) {
  const { t } = useWords();
  const outOf = (part) => `${points?.[part] ?? '–'} / ${MOST_POINTS[part]}`;
  return (
    <Card $tone="info" $gap="xs" role="status">
      <Title>{t('profile.points.total', { score: outOf('total') })}</Title>
      {points && (
        <Strong $tone="info">{`${PARTS.map((part) => points[part]).join(' + ')} = ${points.total}`}</Strong>
      )}
      {PARTS.map((part) => (
        <Row key={part} $spread>
          <Body>{t(`profile.points.part.${part}`)}</Body>
          <Strong>{outOf(part)}</Strong>
        </Row>
      ))}
    </Card>
  );
}

export function PointsScreen() {
  const { t } = useWords();
  const today = useToday();
  const profile = useSelector(selectProfile);
  const [edits, setEdits] = useState({});
  const known = profile ? pointInputsOn(profile, today) : {};
  const names = Object.keys(POINT_FIELDS);
  const texts = Object.fromEntries(
    names.map((name) => [name, edits[name] ?? String(known[name] ?? '')]),
  );
  const { points, errors } = pointsFromTyped(texts);
  const isIncomplete = Object.keys(known).some((name) => known[name] === undefined && !texts[name]);
  return (
    <Page>
      <Score points={points} />
      <Card $gap="xxl">
        {profile && (
          <Note>{t(isIncomplete ? 'profile.points.incomplete' : 'profile.points.prefilled')}</Note>
        )}
        {names.map((name) => (
          <TextField
            key={name}
            label={t(`profile.points.field.${name}`)}
            hint={t(`profile.points.hint.${name}`)}
            error={errors[name] && t(`profile.error.${errors[name]}`)}
            value={texts[name]}
            onChangeText={(text) => setEdits({ ...edits, [name]: text })}
            inputMode="numeric"
            autoComplete="off"
            maxLength={12}
          />
        ))}
        {profile && Object.keys(edits).length > 0 && (
          <ActionButton
            kind="quiet"
            label={t('profile.points.reset')}
            onPress={() => setEdits({})}
          />
        )}
      </Card>
      <Note>{t('profile.points.scope')}</Note>
    </Page>
  );
}
