import { useDispatch } from 'react-redux';
import { useCopy } from '../../hooks/useCopy';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useWords } from '../../hooks/useWords';
import { subscriptionUrl } from '../../store/subscriptionUrl';
import { ActionButton, Body, Note, Sheet } from '../common';

/** Offers the link of a calendar that updates itself. `params` choose what is in it. */
export function SubscribeSheet({ params, onClose }) {
  const { t } = useWords();
  const url = useDispatch()(subscriptionUrl(params));
  const openLink = useOpenLink();
  const copy = useCopy();
  function finish(work) {
    work();
    onClose();
  }
  return (
    <Sheet title={t('calendar.file.subscribe')} onClose={onClose}>
      <Body>{t('calendar.file.subscribeHelp')}</Body>
      <Note selectable testID="subscription-url">
        {url}
      </Note>
      <ActionButton
        role="link"
        label={t('calendar.file.openInCalendar')}
        onPress={() => finish(() => openLink(url.replace(/^https?:/, 'webcal:')))}
      />
      <ActionButton
        kind="outlined"
        label={t('calendar.file.copyLink')}
        onPress={() => finish(() => copy(url))}
      />
    </Sheet>
  );
}
