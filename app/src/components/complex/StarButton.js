import { useStar } from '../../hooks/useStar';
import { useWords } from '../../hooks/useWords';
import { IconButton } from '../common';

export function StarButton({ complex, style }) {
  const { t } = useWords();
  const { watchItem, star, unstar } = useStar(complex.id);
  return (
    <IconButton
      icon={watchItem ? 'star' : 'star-outline'}
      color={watchItem ? 'star' : 'muted'}
      label={t(watchItem ? 'watchlist.unstar' : 'watchlist.star', { name: complex.name })}
      onPress={watchItem ? unstar : star}
      style={style}
    />
  );
}
