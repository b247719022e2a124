import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components';
import { createStyles, radii, sizes } from '@/design-system';
import type { CaptureImage, CaptureKind } from '@/domain/records';
import { useDevice } from '@/hooks';

import { KIND_ICONS } from '../capture-labels';

interface ThumbnailProps {
  kind: CaptureKind;
  image: CaptureImage | undefined;
}

/** The image with its kind in a corner, or the kind alone. A list never downloads an image. */
export function Thumbnail({ kind, image }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const { files } = useDevice();
  // Keyed by file name, because the list reuses this instance for other captures.
  const [brokenFileName, setBrokenFileName] = useState<string | null>(null);
  const kindIcon = {
    icon: KIND_ICONS[kind],
    tone: kind === 'receipt' ? 'success' : 'info',
  } as const;
  const fileName = image?.mimeType.startsWith('image/') ? image.fileName : null;
  if (!fileName || fileName === brokenFileName) return <IconTile {...kindIcon} />;

  return (
    <View aria-hidden>
      <Image
        source={files.getUri(fileName)}
        recyclingKey={fileName}
        accessibilityLabel=""
        onError={() => setBrokenFileName(fileName)}
        style={styles.image}
      />
      <View style={styles.corner}>
        <IconTile {...kindIcon} size={20} isRound />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  image: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  corner: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: 1.5,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
}));
