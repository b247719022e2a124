import { screen, userEvent } from '@testing-library/react-native';

import { renderWithApp } from '@/testing/render-with-app';
import { createTestApp } from '@/testing/test-app';

import { PermissionCards } from '../components/PermissionCards';

async function renderCards(status) {
  const permissions = {
    getStatus: async () => status,
    request: jest.fn(async () => 'granted'),
    openSystemSettings: jest.fn(async () => {}),
  };
  const { app } = await createTestApp({ device: { permissions } });
  await renderWithApp(<PermissionCards />, app);
  return permissions;
}

test('turning a switch on asks the system', async () => {
  const permissions = await renderCards('undetermined');
  await userEvent.press(screen.getByRole('switch', { name: 'Camera' }));
  expect(permissions.request.mock.calls).toEqual([['camera']]);
});

test('turning a switch off opens the system settings', async () => {
  const permissions = await renderCards('granted');
  await userEvent.press(screen.getByRole('switch', { name: 'Camera' }));
  expect(permissions.openSystemSettings).toHaveBeenCalled();
});

test('a blocked permission disables its switch and offers the system settings', async () => {
  await renderCards('blocked');
  expect(screen.getByRole('switch', { name: 'SMS' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Allow in system settings: SMS' })).toBeEnabled();
});
