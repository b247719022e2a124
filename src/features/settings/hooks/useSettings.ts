import type { ExportJob } from '@/data/export-slice';
import {
  selectAccountState,
  selectMissingRowCount,
  selectSyncBlocker,
  selectUnsyncedCount,
} from '@/data/selectors';
import { useOpenPrivacyPolicy, useOpenUrl } from '@/features/app';
import { useAppSelector, useDevice } from '@/hooks';
import { permissionStrings } from '@/strings/onboarding';

const PERMISSION_NAMES = ['camera', 'photos', 'sms', 'contacts'] as const;

interface Settings {
  email: string;
  version: string;
  spreadsheetTitle: string;
  needsRelink: boolean;
  grantedPermissionTitles: string[];
  unsyncedCount: number;
  missingRowCount: number;
  exportStatus: ExportJob['status'] | undefined;
  openSpreadsheet: () => void;
  openPrivacyPolicy: () => void;
}

export function useSettings(): Settings {
  const openUrl = useOpenUrl();
  const { spreadsheet } = useAppSelector(selectAccountState);
  const permissions = useAppSelector((state) => state.permissions);

  return {
    email: useAppSelector((state) => state.session.profile?.email ?? ''),
    version: useDevice().config.appVersion,
    spreadsheetTitle: spreadsheet?.title ?? '',
    needsRelink: useAppSelector(selectSyncBlocker) === 'accessLost',
    grantedPermissionTitles: PERMISSION_NAMES.filter(
      (name) => permissions[name] === 'granted' || permissions[name] === 'limited',
    ).map((name) => permissionStrings[name].title),
    unsyncedCount: useAppSelector(selectUnsyncedCount),
    missingRowCount: useAppSelector(selectMissingRowCount),
    exportStatus: useAppSelector((state) => state.exportJob?.status),
    openSpreadsheet: () => spreadsheet && openUrl(spreadsheet.url),
    openPrivacyPolicy: useOpenPrivacyPolicy(),
  };
}
