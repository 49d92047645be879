import { act, render, screen } from '@testing-library/react-native';
import { Starting } from './Starting';

jest.useFakeTimers();

test('a quick start shows no spinner, and a slow one says that it is loading', () => {
  render(<Starting />);
  act(() => jest.advanceTimersByTime(400));
  expect(screen.toJSON()).toBeNull();
  act(() => jest.advanceTimersByTime(200));
  expect(screen.getByLabelText(/^Loading/)).toBeTruthy();
});
