import { makeProfile } from '@aptcal/core/testing';
import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { openTestStore } from '../../../test/testStore';
import { AppProviders } from '../../AppProviders';
import { settingsChanged } from '../../store/preferences';
import { profileSaved, selectProfile } from '../../store/profile';
import { selectAnswers } from '../../store/profile/answers';
import { EligibilityScreen } from './EligibilityScreen';

const Stack = createNativeStackNavigator();
const Home = () => null;

beforeEach(() =>
  jest.useFakeTimers({ now: Date.parse('2027-01-06T12:00:00+09:00'), advanceTimers: true }),
);
afterEach(() => jest.useRealTimers());

async function openCheck(profile, params) {
  const { store } = await openTestStore();
  store.dispatch(settingsChanged({ language: 'en' }));
  if (profile) store.dispatch(profileSaved({ profile }));
  const navigation = createNavigationContainerRef();
  const routes = [{ name: 'Home' }, { name: 'Eligibility', params }];
  render(
    <AppProviders store={store}>
      <NavigationContainer ref={navigation} initialState={{ routes }}>
        <Stack.Navigator>
          <Stack.Screen name="Home" component={Home} />
          <Stack.Screen name="Eligibility" component={EligibilityScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return { store, navigation };
}

async function press(name) {
  await act(() => jest.advanceTimersByTimeAsync(600));
  fireEvent.press(screen.getByRole('button', { name }));
}

test('each new question is spoken', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await openCheck();
  await press('Skip');
  expect(announce.mock.calls.flat()).toEqual(['When were you born?', 'Where do you live?']);
});

test('going back saves a changed answer', async () => {
  const { store, navigation } = await openCheck(makeProfile(), { question: 'family' });
  fireEvent.changeText(screen.getByLabelText('Dependants'), '4');
  await act(async () => navigation.goBack());
  expect(selectProfile(store.getState()).dependants).toBe(4);
});

test('going back from an answer that cannot be saved asks first', async () => {
  const { store, navigation } = await openCheck(makeProfile(), { question: 'account' });
  fireEvent.changeText(screen.getByLabelText('Total paid in'), '1500');
  await act(async () => navigation.goBack());
  expect(navigation.getCurrentRoute().name).toBe('Eligibility');
  await press('Leave without saving');
  expect(navigation.getCurrentRoute().name).toBe('Home');
  expect(selectAnswers(store.getState()).depositTotal).toBe('1537만');
});

test('an answer that contradicts another brings that one into the form', async () => {
  const { store } = await openCheck(makeProfile(), { question: 'birth' });
  fireEvent.changeText(screen.getByLabelText('Date of birth'), '2019.1.1');
  await press('Save');
  expect(screen.getByText('This is before your date of birth')).toBeVisible();
  fireEvent.changeText(screen.getByLabelText('Living there since'), '2019.1.1');
  await press('Save');
  expect(selectProfile(store.getState())).toMatchObject({
    birthDate: '2019-01-01',
    residenceSince: '2019-01-01',
  });
});
