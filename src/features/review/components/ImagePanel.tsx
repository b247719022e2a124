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
  pages: Pages;
  highlight?: BoundingBox | null;
  isScanning?: boolean;
  onAdd?: () => void;
  onRemove?: () => void;
}

export function ImagePanel({
  uri,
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
  const position = pages.index + 1;
  const label = strings.label(position, pages.count);

  return (
    <View style={[styles.panel, shownUri !== null && styles.photoPanel, { height }]}>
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
            highlight={highlight?.pageIndex === pages.index ? highlight : null}
            onError={() => setFailedUri(shownUri)}
          />
          <ImageViewer
            isVisible={isViewerOpen}
            uri={shownUri}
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

      {height >= MIN_HEIGHT_FOR_BUTTONS && (
        <Inline style={styles.buttons}>
          {pages.count > 1 && (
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
          )}
          {onRemove && (
            <IconButton icon="trash" variant="media" label={strings.remove} onPress={onRemove} />
          )}
          <View style={styles.spacer} />
          {onAdd && (
            <IconButton icon="image-plus" variant="media" label={strings.add} onPress={onAdd} />
          )}
          {shownUri && (
            <IconButton
              icon="maximize-2"
              variant="media"
              label={strings.enlarge}
              onPress={() => setIsViewerOpen(true)}
            />
          )}
        </Inline>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.fill },
  photoPanel: { backgroundColor: colors.media },
  // Oversized, because a blur fades out at its edges.
  backdrop: { position: 'absolute', inset: -spacing.huge, opacity: 0.5 },
  buttons: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    top: spacing.xs,
    pointerEvents: 'box-none',
  },
  spacer: { flex: 1, pointerEvents: 'none' },
  pageTarget: { height: sizes.touchTarget, padding: 2 },
  page: {
    flex: 1,
    paddingStart: spacing.md,
    paddingEnd: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.mediaScrim,
  },
}));
