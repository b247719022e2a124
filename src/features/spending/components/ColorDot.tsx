import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii } from '@/design-system';

const SIZE = 10;

export function ColorDot({ color }: { color: string }): ReactElement {
  return (
    <View style={{ width: SIZE, height: SIZE, borderRadius: radii.pill, backgroundColor: color }} />
  );
}
