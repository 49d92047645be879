import { makeListing } from '@aptcal/core/testing';
import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { contentRoutes, openTestStore } from '../../../test/testStore';
import { AppProviders } from '../../AppProviders';
import { refreshContent } from '../../store/content';
import { AnnouncementScreen } from './AnnouncementScreen';

async function openWebView() {
  const { store } = await openTestStore({ routes: contentRoutes([makeListing()]) });
  await store.dispatch(refreshContent());
  render(
    <AppProviders store={store}>
      <AnnouncementScreen
        navigation={{ setOptions() {} }}
        route={{ params: { id: 'applyhome-1' } }}
      />
    </AppProviders>,
  );
  return screen.UNSAFE_getByProps({ startInLoadingState: true }).props;
}

test("the web view opens the issuer's page, and follows only http and https links", async () => {
  const { source, onShouldStartLoadWithRequest } = await openWebView();
  expect(source).toEqual({ uri: 'https://example.org/notice' });
  const links = [
    'https://example.org/a',
    'http://example.org/b',
    'intent://scan',
    'file:///a.pdf',
    'javascript:void 0',
  ];
  expect(links.filter((url) => onShouldStartLoadWithRequest({ url }))).toEqual(links.slice(0, 2));
});

test('on iOS, an attachment that the web view cannot show is handed to the system', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const { onFileDownload } = await openWebView();
  for (const downloadUrl of ['https://example.org/notice.hwp', 'file:///notice.hwp']) {
    await act(() => onFileDownload({ nativeEvent: { downloadUrl } }));
  }
  expect(openURL.mock.calls).toEqual([['https://example.org/notice.hwp']]);
});
