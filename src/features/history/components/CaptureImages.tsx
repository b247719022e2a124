import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { ImageViewer, Skeleton } from '@/components';
import {
  createStyles,
  Icon,
  radii,
  spacing,
  Stack,
  Text,
  Touchable,
  type IconName,
} from '@/design-system';
import type { Capture } from '@/domain/records';
import { useCaptureImage } from '@/features/capture-card';
import { detailStrings as strings } from '@/strings/history';

const IMAGE_HEIGHT = 220;
/** Narrower than the smallest screen, so that the next image shows at the edge. */
const PAGE_WIDTH = 240;

function ImageNotice({ icon, message }: { icon: IconName; message: string }): ReactElement {
  return (
    <Stack flex={1} align="center" justify="center" gap="sm" padding="lg">
      <Icon name={icon} size={32} color="textSecondary" />
      <Text variant="small" color="textSecondary" align="center" maxScale={1.5}>
        {message}
      </Text>
    </Stack>
  );
}

function CaptureImage({ capture, index }: { capture: Capture; index: number }): ReactElement {
  const styles = useStyles();
  const { uri, isLoading, hasFailed, retry } = useCaptureImage(capture, index);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  if (isLoading) return <Skeleton height={IMAGE_HEIGHT} radius={radii.card} />;
  if (hasFailed) {
    return (
      <Touchable onPress={retry} style={styles.frame}>
        <ImageNotice icon="cloud-off" message={strings.imageFailed} />
      </Touchable>
    );
  }
  if (!uri) {
    const message = capture.status === 'synced' ? strings.unreadableFile : strings.pdf;
    return (
      <View style={styles.frame}>
        <ImageNotice icon="file-text" message={message} />
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={strings.getImageLabel(index, capture.images.length)}
        onPress={() => setIsViewerOpen(true)}
        style={styles.frame}
      >
        <Image
          source={uri}
          accessibilityLabel=""
          contentPosition={capture.kind === 'receipt' ? 'top' : 'center'}
          style={styles.image}
        />
        <View style={styles.zoomHint}>
          <Icon name="maximize-2" size={16} color="onMedia" />
        </View>
      </Touchable>
      <ImageViewer
        isVisible={isViewerOpen}
        title={strings.image}
        uri={uri}
        onClose={() => setIsViewerOpen(false)}
      />
    </>
  );
}

export function CaptureImages({ capture }: { capture: Capture }): ReactElement | null {
  const styles = useStyles();
  if (capture.images.length === 0) return null;
  if (capture.images.length === 1) return <CaptureImage capture={capture} index={0} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.pager}
      contentContainerStyle={styles.pagerContent}
    >
      {capture.images.map((_, index) => (
        <View key={index} style={{ width: PAGE_WIDTH }}>
          <CaptureImage capture={capture} index={index} />
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    height: IMAGE_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  image: { flex: 1 },
  zoomHint: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.mediaScrim,
  },
  pager: { flexGrow: 0, marginHorizontal: -spacing.lg },
  pagerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
