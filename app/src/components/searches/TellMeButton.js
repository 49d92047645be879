import { useSelector } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import { selectPresentSearch, selectSearchLike } from '../../store/searches';
import { useSaveSearch } from './useSaveSearch';

/** Saves the present filters as a search, or says that they are one. `as` is the kind of button. */
export function TellMeButton({ as: Button, onSaved, ...props }) {
  const { t } = useWords();
  const { save } = useSaveSearch();
  const filters = useSelector(selectPresentSearch);
  const isSaved = useSelector((state) => Boolean(selectSearchLike(state, filters)));
  return (
    <Button
      icon={isSaved ? 'checkmark' : 'notifications-outline'}
      label={t(isSaved ? 'searches.isSaved' : 'searches.tellMe')}
      onPress={() => save(filters) && onSaved?.()}
      {...props}
    />
  );
}
