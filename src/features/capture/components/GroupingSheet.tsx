import type { ReactElement } from 'react';

import { BottomSheet } from '@/components';
import { Stack } from '@/design-system';
import { captureStrings } from '@/strings/capture';

import type { FileImport } from '../hooks/useFileImport';
import { SourceRow } from './SourceRow';

const strings = captureStrings.grouping;

/** Asks whether a few picked photos are separate captures or the pages of one. */
export function GroupingSheet({
  kind,
  fileCount,
  sheet,
  importSeparately,
  importTogether,
}: FileImport['grouping']): ReactElement {
  return (
    <BottomSheet title={strings.title(fileCount)} {...sheet}>
      <Stack>
        <SourceRow
          icon="images"
          title={strings.separate[kind]}
          caption={strings.separateCaption}
          onPress={importSeparately}
        />
        <SourceRow
          icon="layers"
          title={strings.together[kind]}
          caption={strings.togetherCaption}
          onPress={importTogether}
        />
      </Stack>
    </BottomSheet>
  );
}
