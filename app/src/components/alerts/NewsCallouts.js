import { describeMove } from '@aptcal/core';
import { useDispatch, useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { selectUnseenNews } from '../../store/alerts';
import { changeSeen } from '../../store/content';
import { ActionButton, Body, Callout, Column } from '../common';

function Move({ complex, move }) {
  const words = useWords();
  const { label, before, after } = describeMove(words, complex, move);
  return (
    <Column $gap="none">
      <Body $bold $tone="warning">
        {label}
      </Body>
      <Body $tone="warning">
        {`${before ?? words.t('news.change.added')} → `}
        <Body $bold $color="strong">
          {after ?? words.t('news.change.withdrawn')}
        </Body>
      </Body>
    </Column>
  );
}

function NewsCallout({ complex, news: { status, moves }, isNamed }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const headline = t(status && isNamed ? `schedule.status.${status}` : 'news.change.title');
  return (
    <Callout
      testID="times-changed"
      tone={status === 'cancelled' ? 'danger' : 'warning'}
      icon="swap-horizontal"
      title={isNamed ? `${complex.name}: ${headline}` : headline}
      text={status && isNamed && t(`news.status.${status}Help`)}
    >
      {moves.map((move) => (
        <Move key={`${move.before?.id} ${move.after?.id}`} complex={complex} move={move} />
      ))}
      <ActionButton
        kind="outlined"
        label={t('news.change.seen')}
        onPress={() => dispatch(changeSeen(complex.id))}
      />
    </Callout>
  );
}

/**
 * Each star's change, until the user has seen it. With `complexId` it is for that complex's own
 * page, which states its status anyway.
 */
export function NewsCallouts({ complexId }) {
  const now = useNow();
  return useSelector((state) => selectUnseenNews(state, now))
    .filter(({ complex, news }) => !complexId || (complex.id === complexId && news.moves.length))
    .map((unseen) => <NewsCallout key={unseen.complex.id} {...unseen} isNamed={!complexId} />);
}
