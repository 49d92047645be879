import { useReducer } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAct } from '../../hooks/useAct';
import { useWords } from '../../hooks/useWords';
import { redrawingLater } from '../../store/redrawingLater';
import { selectWatchItem } from '../../store/watch';
import { IconButton } from '../common';

export function StarButton({ complex, style }) {
  const { t } = useWords();
  const act = useAct(complex.id);
  const dispatch = useDispatch();
  const [, redraw] = useReducer(() => ({}), null);
  const isStarred = useSelector((state) => Boolean(selectWatchItem(state, complex.id)));
  function toggle() {
    dispatch(redrawingLater(() => act({ type: isStarred ? 'unstar' : 'star' })));
    redraw();
  }
  return (
    <IconButton
      icon={isStarred ? 'star' : 'star-outline'}
      color={isStarred ? 'star' : 'muted'}
      label={t(isStarred ? 'watchlist.unstar' : 'watchlist.star', { name: complex.name })}
      onPress={toggle}
      style={style}
    />
  );
}
