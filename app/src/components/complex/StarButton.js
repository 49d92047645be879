import { useTranslation } from 'react-i18next';
import { useStar } from '../../hooks/useStar';
import { IconButton } from '../common';

export function StarButton({ complex, style }) {
  const { t } = useTranslation();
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
