import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { UiProviders } from '@/testing/render-with-app';

import { DatePicker } from '../DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';

beforeEach(() => jest.clearAllMocks());

async function renderPicker() {
  const onChange = jest.fn();
  await render(<DatePicker value="2027-01-08" onChange={onChange} onDismiss={jest.fn()} />, {
    wrapper: UiProviders,
  });
  const nativePicker = isAndroid ? DateTimePickerAndroid.open : DateTimePicker;
  return { onChange, pickerProps: nativePicker.mock.lastCall[0] };
}

it('opens on the date in the phone’s time zone', async () => {
  const { pickerProps } = await renderPicker();
  expect(pickerProps.value).toEqual(new Date(2027, 0, 8));
});

it('reports the picked day as an ISO date', async () => {
  const { onChange, pickerProps } = await renderPicker();
  const date = new Date(2027, 0, 5, 23, 30);
  await act(() => pickerProps.onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date));
  if (!isAndroid) await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onChange.mock.calls).toEqual([['2027-01-05']]);
});

it('does not reopen Android’s dialog when its handlers change', async () => {
  await renderPicker();
  await screen.rerender(
    <DatePicker value="2027-01-08" onChange={jest.fn()} onDismiss={jest.fn()} />,
  );
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
