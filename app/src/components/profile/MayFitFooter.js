import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useEligibleCounts } from '../../hooks/useEligibleCounts';
import { filtersChanged, selectFilters } from '../../store/preferences';
import { selectIsEligibleOnly } from '../../store/profile';
import { ActionButton, usePageStyles } from '../common';

function MaybesToggle() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { column } = usePageStyles();
  const { showMaybes } = useSelector(selectFilters);
  const { maybe: count } = useEligibleCounts();
  if (!count) return null;
  return (
    <View style={column}>
      <ActionButton
        kind="outlined"
        label={t(showMaybes ? 'profile.hideMaybes' : 'profile.mayFit', { count })}
        onPress={() => dispatch(filtersChanged({ showMaybes: !showMaybes }))}
      />
    </View>
  );
}

export const MayFitFooter = () => (useSelector(selectIsEligibleOnly) ? <MaybesToggle /> : null);
