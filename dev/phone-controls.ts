import type { PermissionName, PermissionStatus, PhoneContact } from '@/device/device';

import { getPhoneState, updatePhoneState } from './phone-state';
import { reopenApp } from './stand-ins/app-state';
import { runBackgroundTask } from './stand-ins/background-task';
import { addIncomingFiles } from './stand-ins/sharing';

interface DeliveredMessage {
  sender: string;
  body: string;
  /** Epoch milliseconds; defaults to the current time. */
  receivedAt?: number;
}

/** Changes a permission as the system settings do: the app learns of it when it returns. */
function setPermission(name: PermissionName, status: PermissionStatus): void {
  updatePhoneState({ permissions: { ...getPhoneState().permissions, [name]: status } });
  reopenApp();
}

function deliverMessage({ sender, body, receivedAt = Date.now() }: DeliveredMessage): void {
  const { inbox } = getPhoneState();
  const rowId = (inbox.at(-1)?.rowId ?? 0) + 1;
  updatePhoneState({ inbox: [...inbox, { rowId, sender, body, receivedAt }] });
}

function saveContact(contact: PhoneContact): void {
  const { contacts } = getPhoneState();
  const index = contacts.findIndex(({ id }) => id === contact.id);
  updatePhoneState({
    contacts: index < 0 ? [...contacts, contact] : contacts.with(index, contact),
  });
}

function deleteContact(contactId: string): void {
  updatePhoneState({ contacts: getPhoneState().contacts.filter(({ id }) => id !== contactId) });
}

function shareFiles(files: Blob[]): void {
  addIncomingFiles(files);
  reopenApp();
}

const phoneControls = {
  getState: getPhoneState,
  updateState: updatePhoneState,
  setPermission,
  deliverMessage,
  saveContact,
  deleteContact,
  shareFiles,
  reopenApp,
  runBackgroundTask,
};

export type PhoneControls = typeof phoneControls;

declare global {
  interface Window {
    /** How the control panel and the end-to-end tests operate the simulated phone. */
    phoneControls: PhoneControls;
  }
}

export function installPhoneControls(): void {
  window.phoneControls = phoneControls;
}
