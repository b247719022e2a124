import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton, ImageViewer, ZoomableImage } from '@/components';
import {
  createStyles,
  Icon,
  Inline,
  radii,
  sizes,
  spacing,
  Stack,
  Text,
  Touchable,
} from '@/design-system';
import type { BoundingBox } from '@/domain/records';
import { reviewStrings } from '@/strings/review';

import type { Pages } from '../hooks/usePages';
import { ScanLine } from './ScanLine';

const strings = reviewStrings.image;

/** Below this height the panel is a strip above the keyboard, with no room for buttons. */
const MIN_HEIGHT_FOR_BUTTONS = 120;

export interface ImagePanelProps {
  /** Null for a file that the phone cannot show. */
  uri: string | null;
  /** The file has not been downscaled yet. */
  isOriginal?: boolean;
  pages: Pages;
  highlight?: BoundingBox | null;
  isScanning?: boolean;
  onAdd?: () => void;
  onRemove?: () => void;
}

function PageButton({ pages }: { pages: Pages }): ReactElement {
  const styles = useStyles();
  const position = pages.index + 1;
  return (
    <Touchable
      aria-label={strings.nextPage(position, pages.count)}
      onPress={pages.showNext}
      style={styles.pageTarget}
    >
      <Inline style={styles.page}>
        <Text variant="small" weight="semibold" color="onMedia" isTabular maxScale={1.3}>
          {strings.page(position, pages.count)}
        </Text>
        <Icon name="chevron-right" size={16} color="onMedia" />
      </Inline>
    </Touchable>
  );
}

export function ImagePanel({
  uri,
  isOriginal,
  pages,
  highlight,
  isScanning = false,
  height,
  onAdd,
  onRemove,
}: ImagePanelProps & { height: number }): ReactElement {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const shownUri = uri === failedUri ? null : uri;
  const label = strings.label(pages.index + 1, pages.count);
  const hasButtons = height >= MIN_HEIGHT_FOR_BUTTONS;

  return (
    <Inline gap="sm" align="stretch" style={{ height }}>
      <View style={[styles.panel, shownUri !== null && styles.photoPanel]}>
        {shownUri ? (
          <>
            <Image
              source={{ uri: shownUri }}
              accessibilityLabel=""
              blurRadius={30}
              style={styles.backdrop}
            />
            <ZoomableImage
              uri={shownUri}
              label={label}
              isOriginal={isOriginal}
              highlight={highlight?.pageIndex === pages.index ? highlight : null}
              onError={() => setFailedUri(shownUri)}
            />
            <ImageViewer
              isVisible={isViewerOpen}
              uri={shownUri}
              isOriginal={isOriginal}
              title={label}
              onClose={() => setIsViewerOpen(false)}
            />
          </>
        ) : (
          <Stack flex={1} align="center" justify="center" gap="sm">
            <Icon name="file-text" size={32} color="textSecondary" />
            {!isScanning && (
              <Text variant="small" color="textSecondary">
                {strings.noPreview}
              </Text>
            )}
          </Stack>
        )}
        {isScanning && <ScanLine height={height} />}

        {hasButtons && pages.count > 1 && <PageButton pages={pages} />}
      </View>
      {/* Beside the image, because on it they would cover the printed amounts. */}
      {hasButtons && (
        <Stack style={styles.buttons}>
          {shownUri && (
            <IconButton
              icon="maximize-2"
              label={strings.enlarge}
              onPress={() => setIsViewerOpen(true)}
            />
          )}
          {onAdd && <IconButton icon="image-plus" label={strings.add} onPress={onAdd} />}
          {onRemove && <IconButton icon="trash" label={strings.remove} onPress={onRemove} />}
        </Stack>
      )}
    </Inline>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { flex: 1, overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.fill },
  photoPanel: { backgroundColor: colors.media },
  // Oversized, because a blur fades out at its edges.
  backdrop: { position: 'absolute', inset: -spacing.huge, opacity: 0.5 },
  // Offsets the margin that an IconButton's touch target has around its circle.
  buttons: { gap: spacing.xs, margin: -2 },
  pageTarget: { position: 'absolute', start: 0, bottom: 0, height: sizes.touchTarget, padding: 6 },
  page: {
    flex: 1,
    paddingStart: spacing.md,
    paddingEnd: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.mediaScrim,
  },
}));
