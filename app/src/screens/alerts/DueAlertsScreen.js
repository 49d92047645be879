import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  ActionButton,
  Body,
  Card,
  Column,
  EmptyState,
  Icon,
  Note,
  Page,
  Row,
  Strong,
  Touchable,
} from '../../components/common';
import { useNow } from '../../hooks/useNow';
import { useOpenComplex } from '../../hooks/useOpenComplex';
import { useWords } from '../../hooks/useWords';
import {
  markAlertsSeen,
  toParts,
  selectCatchUp,
  selectInstants,
  selectStars,
} from '../../store/alerts';

function DueComplex({ part: { complexId, name, lines, notes } }) {
  const openComplex = useOpenComplex();
  return (
    <Touchable testID="due-complex" onPress={() => openComplex(complexId)}>
      <Card>
        <Row>
          <Column $grow $gap="xs">
            <Strong>{name}</Strong>
            <Body $color="strong">{lines.join('\n')}</Body>
            {notes.length > 0 && <Note>{notes.join('\n')}</Note>}
          </Column>
          <Icon name="chevron-forward" size={18} />
        </Row>
      </Card>
    </Touchable>
  );
}

/** The catch-up list. Reached by a tap, `at` puts that notification's complexes first. */
export function DueAlertsScreen({ navigation, route }) {
  const words = useWords();
  const { t } = words;
  const dispatch = useDispatch();
  const now = useNow();
  const tappedAt = Number(route.params?.at);
  const stars = useSelector(selectStars);
  const unseen = useSelector((state) => selectCatchUp(state, now));
  const tapped = useSelector((state) =>
    tappedAt ? selectInstants(state, tappedAt).get(tappedAt) : null,
  );
  const parts = useMemo(
    () => toParts(words, [...(tapped?.alerts ?? []), ...unseen], stars, now),
    [words, tapped, unseen, stars, now],
  );

  function markAllSeen() {
    dispatch(markAlertsSeen(parts.map(({ complexId }) => complexId)));
    navigation.setParams({ at: undefined });
  }

  if (!parts.length) {
    return (
      <Page>
        <EmptyState
          icon="checkmark-done-outline"
          title={t('alerts.due.emptyTitle')}
          text={t('alerts.due.emptyText')}
        >
          <ActionButton
            kind="outlined"
            label={t('alerts.due.toWatchlist')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Watchlist' })}
          />
        </EmptyState>
      </Page>
    );
  }
  return (
    <Page>
      <Body>{t('alerts.due.intro')}</Body>
      {parts.map((part) => (
        <DueComplex key={part.complexId} part={part} />
      ))}
      <ActionButton kind="outlined" label={t('alerts.due.markSeen')} onPress={markAllSeen} />
    </Page>
  );
}
