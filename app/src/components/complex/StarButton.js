import { useSelector } from 'react-redux';
import { useAct } from '../../hooks/useAct';
import { useWords } from '../../hooks/useWords';
import { selectWatchItem } from '../../store/watch';
import { IconButton } from '../common';

export function StarButton({ complex, style }) {
  const { t } = useWords();
  const act = useAct(complex.id);
  const isStarred = useSelector((state) => Boolean(selectWatchItem(state, complex.id)));
  return (
    <IconButton
      icon={isStarred ? 'star' : 'star-outline'}
      color={isStarred ? 'star' : 'muted'}
      label={t(isStarred ? 'watchlist.unstar' : 'watchlist.star', { name: complex.name })}
      onPress={() => act({ type: isStarred ? 'unstar' : 'star' })}
      style={style}
    />
  );
}
