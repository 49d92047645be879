import { makeListing } from '@aptcal/core/testing';
import { render, screen } from '@testing-library/react-native';
import { contentRoutes, openTestStore } from '../../../test/testStore';
import { AppProviders } from '../../AppProviders';
import { refreshContent } from '../../store/content';
import { AnnouncementScreen } from './AnnouncementScreen';

test("the web view opens the issuer's page, and follows only http and https links", async () => {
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
  const { source, onShouldStartLoadWithRequest } = screen.UNSAFE_getByProps({
    startInLoadingState: true,
  }).props;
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
