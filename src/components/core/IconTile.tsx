import type { ReactElement } from 'react';

import {
  Icon,
  radii,
  sizes,
  Stack,
  tones,
  useTheme,
  type IconName,
  type Tone,
} from '@/design-system';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

/** An icon as ink on its own tint. */
export function IconTile({
  icon,
  tone = 'success',
  size = sizes.thumbnail,
  isRound = false,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: isRound ? radii.pill : radii.control,
        backgroundColor: colors[tones[tone].tint],
      }}
    >
      <Icon name={icon} size={size / 2} color={tones[tone].ink} />
    </Stack>
  );
}
