import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStyles, radii } from '@/design-system';
import { fitSize, type Rectangle, type Size } from '@/domain/crop';

import { useZoom, type Zoom } from './useZoom';

const UNMEASURED_SIZE: Size = { width: 1, height: 1 };

/** The share of the viewport's height that a highlighted area may fill. */
const MAX_HIGHLIGHT_HEIGHT = 0.8;

/** An image that would grow less than this, such as a business card, stays whole. */
const MIN_HIGHLIGHT_SCALE = 1.3;

const OUTLINE_WIDTH = 2;

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** Decodes the file at the view's size. Android crashes on drawing a whole 50-megapixel photo. */
  isOriginal?: boolean;
  /** An area to outline and bring into view, in fractions of the image. */
  highlight?: Rectangle | null;
  onError?: () => void;
}

interface OutlineProps {
  area: Rectangle;
  content: Size;
  viewport: Size;
  zoom: Zoom;
}

/** Drawn outside the scaled image, so that its line keeps one thickness. */
function Outline({ area, content, viewport, zoom }: OutlineProps): ReactElement {
  const styles = useStyles();
  const { scale, offsetX, offsetY } = zoom;
  const position = useAnimatedStyle(() => {
    const width = content.width * scale.get();
    const height = content.height * scale.get();
    return {
      left: (viewport.width - width) / 2 + offsetX.get() + area.x * width - OUTLINE_WIDTH,
      top: (viewport.height - height) / 2 + offsetY.get() + area.y * height - OUTLINE_WIDTH,
      width: area.width * width + 2 * OUTLINE_WIDTH,
      height: area.height * height + 2 * OUTLINE_WIDTH,
    };
  });
  return <Animated.View testID="image-highlight" style={[styles.outline, position]} />;
}

/** Fills its parent. Pinch or double-tap to zoom. */
export function ZoomableImage({
  uri,
  label,
  isOriginal = false,
  highlight,
  onError,
}: ZoomableImageProps): ReactElement {
  const styles = useStyles();
  const [viewport, setViewport] = useState(UNMEASURED_SIZE);
  const [imageSize, setImageSize] = useState<Size | null>(null);
  const content = fitSize(imageSize ?? viewport, viewport);
  const zoom = useZoom(content, viewport);
  const { scale, offsetX, offsetY } = zoom;

  const showHighlight = useEffectEvent(() => {
    if (!highlight) return zoom.animateTo(1, 0, 0);
    // The image's full width stays in view, so that a value is seen beside its printed label.
    const heightScale =
      (viewport.height * MAX_HIGHLIGHT_HEIGHT) / (highlight.height * content.height);
    const nextScale = Math.min(viewport.width / content.width, heightScale);
    if (nextScale < MIN_HIGHLIGHT_SCALE) return zoom.animateTo(1, 0, 0);
    const centerY = highlight.y + highlight.height / 2;
    zoom.animateTo(nextScale, 0, (0.5 - centerY) * content.height * nextScale);
  });
  useEffect(() => showHighlight(), [highlight, viewport, imageSize]);

  const transform = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={zoom.gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => {
          // A screen that is covered by another can be laid out with no size.
          if (layout.width > 0 && layout.height > 0) setViewport(layout);
        }}
        style={styles.viewport}
      >
        <Animated.View style={[styles.fill, transform]}>
          <Image
            source={{ uri }}
            accessibilityLabel={label}
            accessible
            contentFit="contain"
            allowDownscaling={isOriginal}
            onLoad={({ source }) => setImageSize(source)}
            onError={onError}
            style={styles.fill}
          />
        </Animated.View>
        {highlight && imageSize && (
          <Outline area={highlight} content={content} viewport={viewport} zoom={zoom} />
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewport: { flex: 1, alignSelf: 'stretch', overflow: 'hidden' },
  fill: { flex: 1 },
  outline: {
    position: 'absolute',
    pointerEvents: 'none',
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.onPaper,
    backgroundColor: `${colors.onPaper}26`,
    borderRadius: radii.sm,
  },
}));
