import { useDispatch } from 'react-redux';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useWords } from '../../hooks/useWords';
import { openGovernmentApp } from '../../store/profile/certificates';
import { showToast } from '../../utils/showToast';
import { ActionButton, Body, Card, Heading } from '../common';

const RANK_CERTIFICATE_PAGE = 'https://www.applyhome.co.kr/cu/cud/selectRankCnfrmnIssuView.do';

export function GetDocuments() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const openLink = useOpenLink();
  const openApp = () =>
    dispatch(openGovernmentApp()).catch(() =>
      showToast(t('common.linkFailed'), { tone: 'danger' }),
    );
  return (
    <Card>
      <Heading>{t('profile.documents.noFile')}</Heading>
      <Body>{t('profile.documents.howToGet')}</Body>
      <ActionButton
        kind="outlined"
        icon="open-outline"
        label={t('profile.documents.get')}
        onPress={openApp}
      />
      <ActionButton
        kind="outlined"
        icon="open-outline"
        label={t('profile.documents.getRank')}
        onPress={() => openLink(RANK_CERTIFICATE_PAGE)}
      />
    </Card>
  );
}
