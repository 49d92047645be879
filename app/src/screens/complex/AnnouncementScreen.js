import { useLayoutEffect } from 'react';
import { WebView } from 'react-native-webview';
import { useSelector } from 'react-redux';
import { EmptyState, IconButton } from '../../components/common';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useWords } from '../../hooks/useWords';
import { selectTimeline } from '../../store/content';

// The list lets every address through to the check, because WebView hands any other to the system.
const ALL_ADDRESSES = ['*'];
const isWebPage = ({ url }) => /^https?:\/\//.test(url);

function OpenInBrowser({ url }) {
  const { t } = useWords();
  const openLink = useOpenLink();
  return (
    <IconButton
      icon="open-outline"
      label={t('complex.openInBrowser')}
      onPress={() => openLink(url)}
    />
  );
}

/** The issuer's own page. Its attachments and certificate sign-in need the browser, a tap away. */
export function AnnouncementScreen({ navigation, route }) {
  const { t } = useWords();
  const openLink = useOpenLink();
  const url = useSelector(
    (state) => selectTimeline(state, route.params.id)?.complex.announcementUrl,
  );

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => url && <OpenInBrowser url={url} /> });
  }, [navigation, url]);

  const failure = (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.linkFailed')}
      text={t('complex.openInBrowserHelp')}
    />
  );
  if (!url) return failure;
  return (
    <WebView
      source={{ uri: url }}
      originWhitelist={ALL_ADDRESSES}
      onShouldStartLoadWithRequest={isWebPage}
      // On iOS, an attachment that the web view cannot show would otherwise do nothing.
      onFileDownload={({ nativeEvent }) => openLink(nativeEvent.downloadUrl)}
      startInLoadingState
      renderError={() => failure}
    />
  );
}
