import { screen, userEvent } from '@testing-library/react-native';

import { renderWithApp } from '@/testing/render-with-app';
import { createTestApp } from '@/testing/test-app';

import { SenderEditor } from '../components/SenderEditor';

async function renderEditor(props = {}) {
  const { app } = await createTestApp();
  const callbacks = { onChange: jest.fn(), onSave: jest.fn() };
  await renderWithApp(
    <SenderEditor senders={[]} recentSenders={[]} isSaving={false} {...callbacks} {...props} />,
    app,
  );
  return callbacks;
}

it('saves a sender that was typed but not added', async () => {
  const { onSave } = await renderEditor({ senders: ['HDFC'] });
  await userEvent.paste(screen.getByLabelText('Sender name or number'), ' Chase ');
  await userEvent.press(screen.getByRole('button', { name: 'Save senders' }));
  expect(onSave).toHaveBeenCalledWith(['HDFC', 'Chase']);
});

it('refuses to save an empty list', async () => {
  const { onSave } = await renderEditor();
  await userEvent.press(screen.getByRole('button', { name: 'Save senders' }));
  expect(screen.getByText('Add at least one sender.')).toBeOnTheScreen();
  expect(onSave).not.toHaveBeenCalled();
});

it('removes a sender when its chip is pressed', async () => {
  const { onChange } = await renderEditor({ senders: ['HDFC', 'Chase'] });
  await userEvent.press(screen.getByRole('checkbox', { name: 'HDFC' }));
  expect(onChange).toHaveBeenCalledWith(['Chase']);
});

it('suggests only the senders that the filter does not match yet', async () => {
  await renderEditor({ senders: ['HDFC'], recentSenders: ['VM-HDFCBK', 'AMAZON'] });
  expect(screen.getByRole('button', { name: /^Add ./ })).toHaveAccessibleName('Add AMAZON');
});
