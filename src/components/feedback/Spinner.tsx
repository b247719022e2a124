import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/design-system';
import { commonStrings } from '@/strings/common';

/** For a wait whose length and result have no known shape. */
export function Spinner(): ReactElement {
  return <ActivityIndicator aria-label={commonStrings.loading} color={useTheme().colors.accent} />;
}
