import DateTimePicker from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { UiProviders } from '@/testing/render-with-app';

import { DatePicker } from '../DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

async function renderPicker() {
  const onChange = jest.fn();
  await render(<DatePicker value="2027-01-08" onChange={onChange} onDismiss={jest.fn()} />, {
    wrapper: UiProviders,
  });
  return { onChange, pickerProps: DateTimePicker.mock.lastCall[0] };
}

it('opens on the date in the phone’s time zone', async () => {
  const { pickerProps } = await renderPicker();
  expect(pickerProps.value).toEqual(new Date(2027, 0, 8));
});

it('reports the picked day as an ISO date', async () => {
  const { onChange, pickerProps } = await renderPicker();
  const date = new Date(2027, 0, 5, 23, 30);
  await act(() => pickerProps.onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date));
  if (Platform.OS === 'ios') await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onChange.mock.calls).toEqual([['2027-01-05']]);
});
