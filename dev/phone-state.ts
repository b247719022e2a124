import type {
  Device,
  InboxMessage,
  PermissionName,
  PermissionStatus,
  PhoneContact,
} from '@/device/device';

/** What the simulated phone holds outside the app. It survives a reload. */
export interface PhoneState {
  /** Read when the app starts. */
  platform: Device['platform'];
  fontScale: number;
  hasNotch: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
  /** The status that results from the next system permission prompt. */
  promptAnswer: PermissionStatus;
  isAirplaneMode: boolean;
  isDiskFull: boolean;
  /** A file name in dev/samples/. Null shows the first receipt. */
  cameraSample: string | null;
  clipboard: string;
  inbox: InboxMessage[];
  contacts: PhoneContact[];
  isBackgroundTaskRegistered: boolean;
  /** What the app handed to the system, newest last: URLs, shared files, `system-settings`. */
  systemRequests: string[];
}

const STORAGE_KEY = 'sliprow.phone';
const MAX_SYSTEM_REQUEST_COUNT = 10;

const DEFAULT_STATE: PhoneState = {
  platform: 'android',
  fontScale: 1,
  hasNotch: false,
  permissions: {
    camera: 'undetermined',
    photos: 'undetermined',
    sms: 'undetermined',
    contacts: 'undetermined',
  },
  promptAnswer: 'granted',
  isAirplaneMode: false,
  isDiskFull: false,
  cameraSample: null,
  clipboard: '',
  inbox: [],
  contacts: [],
  isBackgroundTaskRegistered: false,
  systemRequests: [],
};

const listeners = new Set<() => void>();
let state = loadState();

function loadState(): PhoneState {
  return { ...DEFAULT_STATE, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') };
}

function publishState(nextState: PhoneState): void {
  state = nextState;
  listeners.forEach((listener) => listener());
}

// The control panel and the phone are separate documents; each sees the other's writes here.
window.addEventListener('storage', () => publishState(loadState()));

export function getPhoneState(): PhoneState {
  return state;
}

export function updatePhoneState(changes: Partial<PhoneState>): void {
  const nextState = { ...loadState(), ...changes };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(nextState));
  publishState(nextState);
}

export function subscribeToPhoneState(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function recordSystemRequest(request: string): void {
  updatePhoneState({
    systemRequests: [...state.systemRequests, request].slice(-MAX_SYSTEM_REQUEST_COUNT),
  });
}
