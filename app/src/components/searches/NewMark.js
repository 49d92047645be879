import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { selectIsUnopened, selectUnseenFinds } from '../../store/searches';
import { themedStyles } from '../../theme/themedStyles';
import { LightText } from '../common';

const useStyles = themedStyles(({ colors, radius, space, type }) => ({
  badge: {
    flexShrink: 0,
    overflow: 'hidden',
    paddingHorizontal: space.md,
    paddingVertical: space.hair,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryFill,
    color: colors.onFill,
    ...type.caption,
    fontWeight: '700',
  },
}));

export const NewBadge = (props) => <LightText style={useStyles().badge} {...props} />;

function MarkWhileOnOffer({ complexId }) {
  const { t } = useWords();
  const now = useNow();
  const isNew = useSelector((state) =>
    selectUnseenFinds(state, now).some(({ timeline }) => timeline.complex.id === complexId),
  );
  return isNew ? <NewBadge>{t('searches.mark')}</NewBadge> : null;
}

/** For a complex that a saved search found, until it is opened. Any other costs one look-up. */
export function NewMark({ complexId }) {
  const isUnopened = useSelector((state) => selectIsUnopened(state, complexId));
  return isUnopened ? <MarkWhileOnOffer complexId={complexId} /> : null;
}
