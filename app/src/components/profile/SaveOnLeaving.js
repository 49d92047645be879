import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import { selectProfile } from '../../store/profile';
import { answersLeft } from '../../store/profile/answers';
import { showToast } from '../../utils/showToast';
import { ConfirmSheet } from '../common';

/** Whichever way its form is left, changed answers are saved. It asks first if they cannot be. */
export function SaveOnLeaving({ cannotSave }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const hasProfile = useSelector(selectProfile) !== null;
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(hasProfile && cannotSave, ({ data }) => setLeaving(data.action));

  const settle = useEffectEvent(() => {
    const outcome = dispatch(answersLeft());
    if (outcome) showToast(t(`profile.leaving.${outcome}`));
  });
  useEffect(() => () => settle(), []);

  return (
    leaving && (
      <ConfirmSheet
        title={t('profile.leaving.title')}
        text={t('profile.leaving.text')}
        confirmLabel={t('profile.leaving.confirm')}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
