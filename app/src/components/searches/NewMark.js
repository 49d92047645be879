import { use } from 'react';
import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { ChosenComplex } from '../../hooks/useOpenComplex';
import { useWords } from '../../hooks/useWords';
import { selectIsUnopened, selectUnseenFinds } from '../../store/searches';
import { themedStyles } from '../../theme/themedStyles';
import { LightText } from '../common';
import { SeenOnOpening } from './SeenOnOpening';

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
  // On a wide screen, a complex opens beside its row and not on a screen of its own.
  if (use(ChosenComplex) === complexId) return <SeenOnOpening complexId={complexId} />;
  return isNew ? <NewBadge>{t('searches.mark')}</NewBadge> : null;
}

/** For a complex that a saved search found, until it is opened. Any other costs one look-up. */
export function NewMark({ complexId }) {
  const isUnopened = useSelector((state) => selectIsUnopened(state, complexId));
  return isUnopened ? <MarkWhileOnOffer complexId={complexId} /> : null;
}
