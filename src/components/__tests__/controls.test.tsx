import { render, screen, userEvent } from '@testing-library/react-native';

import { UiProviders } from '@/testing/render-with-app';

import {
  Button,
  Chip,
  FeedCard,
  Input,
  ProgressBar,
  SearchField,
  SegmentedControl,
  SwitchRow,
} from '..';

function renderUi(element) {
  return render(element, { wrapper: UiProviders });
}

test('a loading button ignores a press', async () => {
  const onPress = jest.fn();
  await renderUi(<Button label="Save" isLoading onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).not.toHaveBeenCalled();
});

test('a small button keeps a 44-point target', async () => {
  await renderUi(<Button label="Retry" size="small" onPress={jest.fn()} />);
  expect(screen.getByRole('button', { name: 'Retry' })).toHaveStyle({ minHeight: 44 });
});

test('an input shows its error instead of its hint', async () => {
  await renderUi(<Input label="Total" hint="With tax" error="Enter the total" />);
  expect(screen.getByRole('alert')).toHaveTextContent('Enter the total');
  expect(screen.queryByText('With tax')).toBeNull();
});

test('a switch row toggles as a whole', async () => {
  const onValueChange = jest.fn();
  await renderUi(<SwitchRow title="Contacts" value={false} onValueChange={onValueChange} />);
  await userEvent.press(screen.getByRole('switch', { name: 'Contacts', checked: false }));
  expect(onValueChange).toHaveBeenCalledWith(true);
});

test('a selected chip reports that it is checked', async () => {
  await renderUi(<Chip label="Cards" isSelected onPress={jest.fn()} />);
  expect(screen.getByRole('checkbox', { name: 'Cards' })).toBeChecked();
});

test('a segmented control passes the value of the pressed segment', async () => {
  const onChange = jest.fn();
  const options = [
    { value: 'all', label: 'All' },
    { value: 'business', label: 'Business' },
  ];
  await renderUi(
    <SegmentedControl label="Include" options={options} value="all" onChange={onChange} />,
  );
  await userEvent.press(screen.getByRole('radio', { name: 'Business' }));
  expect(onChange).toHaveBeenCalledWith('business');
});

test('the search field clears its text', async () => {
  const onChangeText = jest.fn();
  await renderUi(<SearchField label="Search" value="cafe" onChangeText={onChangeText} />);
  await userEvent.press(screen.getByRole('button', { name: 'Clear search' }));
  expect(onChangeText).toHaveBeenCalledWith('');
});

test('a feed card is read as one sentence', async () => {
  await renderUi(
    <FeedCard
      title="Cafe"
      amount="$4.00"
      caption="Jan 5"
      badge={{ label: 'Synced' }}
      onPress={jest.fn()}
    />,
  );
  expect(screen.getByRole('button')).toHaveAccessibleName('Cafe, $4.00, Jan 5, Synced');
});

test.each([
  [0.5, 50],
  [1.2, 100],
  [NaN, 0],
])('a progress of %d is reported as %d percent', async (progress, expected) => {
  await renderUi(<ProgressBar label="Export" progress={progress} />);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expected });
});
