import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Row, RowGroup, Screen, TabHeader } from '@/components';
import { Icon, Inline, Mark, Text } from '@/design-system';
import { SyncBanner } from '@/features/app';
import { settingsStrings as strings } from '@/strings/settings';

import { CopyRecordsRow } from '../components/CopyRecordsRow';
import { DeleteAllRow } from '../components/DeleteAllRow';
import { SignOutRow } from '../components/SignOutRow';
import { useSettings } from '../hooks/useSettings';

export function SettingsScreen(): ReactElement {
  const router = useRouter();
  const settings = useSettings();
  const { needsRelink, missingRowCount, exportStatus } = settings;
  const externalLinkIcon = <Icon name="arrow-up-right" size={18} color="textSecondary" />;

  return (
    <Screen header={<TabHeader title={strings.title} />}>
      <SyncBanner />
      <RowGroup isPlain label={strings.spreadsheetGroup}>
        <Row
          icon="file-spreadsheet"
          title={strings.openSpreadsheet}
          subtitle={settings.spreadsheetTitle}
          trailing={externalLinkIcon}
          onPress={settings.openSpreadsheet}
        />
        {missingRowCount > 0 && !needsRelink && (
          <CopyRecordsRow missingRowCount={missingRowCount} />
        )}
        <Row
          icon="link"
          title={needsRelink ? strings.relinkSpreadsheet : strings.changeSpreadsheet}
          subtitle={
            needsRelink ? strings.relinkSpreadsheetCaption : strings.changeSpreadsheetCaption
          }
          onPress={() => router.navigate('/settings/spreadsheet')}
        />
        <Row
          icon="download"
          title={strings.export}
          subtitle={exportStatus ? strings.exportStatuses[exportStatus] : strings.exportCaption}
          onPress={() => router.navigate('/settings/export')}
        />
      </RowGroup>
      <RowGroup isPlain label={strings.privacyGroup}>
        <Row
          icon="lock"
          title={strings.permissions}
          subtitle={strings.getPermissionSummary(settings.grantedPermissionTitles)}
          onPress={() => router.navigate('/settings/permissions')}
        />
        <Row
          icon="shield-check"
          title={strings.privacy}
          subtitle={strings.privacyCaption}
          trailing={externalLinkIcon}
          onPress={settings.openPrivacyPolicy}
        />
      </RowGroup>
      <RowGroup isPlain label={strings.accountGroup}>
        <Row icon="user-round" title={strings.googleAccount} subtitle={settings.email} />
        <SignOutRow unsyncedCount={settings.unsyncedCount} />
        <DeleteAllRow />
      </RowGroup>
      <Inline justify="center" gap="xs">
        <Mark size={18} />
        <Text variant="caption" color="textSecondary">
          {strings.getVersion(settings.version)}
        </Text>
      </Inline>
    </Screen>
  );
}
