import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { UiProviders } from '@/testing/render-with-app';

import { BottomSheet, Button, Dialog, useToast } from '..';

function renderUi(element) {
  return render(element, { wrapper: UiProviders });
}

function getModal() {
  return screen.container.queryAll((node) => Boolean(node.props.onRequestClose))[0];
}

function pressAndroidBack() {
  return fireEvent(getModal(), 'requestClose');
}

function renderDialog(props) {
  const confirm = { label: 'Delete', onPress: jest.fn() };
  return renderUi(
    <Dialog
      isVisible
      title="Delete?"
      message="For good."
      confirm={confirm}
      onClose={jest.fn()}
      {...props}
    />,
  );
}

function ToastButton({ toast }) {
  const showToast = useToast();
  return <Button label="Show" onPress={() => showToast(toast)} />;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a typed confirmation stays disabled for part of the phrase', async () => {
  await renderDialog({ confirmationPhrase: 'DELETE' });
  await fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELE');
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('a typed confirmation ignores case and a trailing space', async () => {
  await renderDialog({ confirmationPhrase: 'DELETE' });
  await fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'Delete ');
  expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
});

test('a dialog cannot be closed while its action runs', async () => {
  const onClose = jest.fn();
  await renderDialog({
    onClose,
    confirm: { label: 'Delete', onPress: jest.fn(), isLoading: true },
  });
  await pressAndroidBack();
  expect(onClose).not.toHaveBeenCalled();
});

test('a toast moves into an open sheet, whose modal would cover it', async () => {
  await renderUi(
    <BottomSheet isVisible title="Options" onClose={jest.fn()}>
      <ToastButton toast={{ message: 'Saved' }} />
    </BottomSheet>,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Show' }));
  expect(getModal()).toContainElement(screen.getByText('Saved'));
});

test('the back button closes a sheet', async () => {
  const onClose = jest.fn();
  await renderUi(<BottomSheet isVisible title="Month" onClose={onClose} />);
  await pressAndroidBack();
  expect(onClose).toHaveBeenCalled();
});

test('a sheet that is closing ignores a second request to close', async () => {
  const onClose = jest.fn();
  await renderUi(<BottomSheet isVisible title="Month" onClose={onClose} />);
  await screen.rerender(<BottomSheet isVisible={false} title="Month" onClose={onClose} />);
  await pressAndroidBack();
  expect(onClose).not.toHaveBeenCalled();
});

test('a toast leaves after three seconds', async () => {
  await renderUi(<ToastButton toast={{ message: 'Saved' }} />);
  await userEvent.press(screen.getByRole('button', { name: 'Show' }));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTime(3000));
  expect(screen.queryByText('Saved')).toBeNull();
});

test('the action of a toast runs and hides the toast', async () => {
  const onPress = jest.fn();
  await renderUi(
    <ToastButton toast={{ message: 'Deleted', action: { label: 'Undo', onPress } }} />,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Show' }));
  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});
