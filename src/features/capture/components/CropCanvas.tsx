import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { createStyles, radii, sizes, spacing } from '@/design-system';
import {
  fitSize,
  rotateSize,
  type Crop,
  type CropEdge,
  type CropRegion,
  type Size,
} from '@/domain/crop';
import { captureStrings } from '@/strings/capture';

import type { MoveEdges } from '../hooks/useCropScreen';
import { Corners } from './Corners';

/** Corners come last, so that they win where touch targets overlap on a small region. */
const HANDLES: CropEdge[][] = [
  ['top'],
  ['bottom'],
  ['left'],
  ['right'],
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
];

/** Room for the handles, clear of the system's back gesture at the screen's edges. */
const MARGIN = spacing.xxxl;

interface HandleProps {
  edges: CropEdge[];
  region: CropRegion;
  frame: Size;
  onMove: MoveEdges;
}

function Handle({ edges, region, frame, onMove }: HandleProps): ReactElement {
  const styles = useStyles();
  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onUpdate: ({ changeX, changeY }) =>
      onMove(edges, changeX / frame.width, changeY / frame.height),
  });
  const sideEdge = edges.find((edge) => edge === 'left' || edge === 'right');
  const endEdge = edges.find((edge) => edge === 'top' || edge === 'bottom');
  const x = sideEdge ? region[sideEdge] : (region.left + region.right) / 2;
  const y = endEdge ? region[endEdge] : (region.top + region.bottom) / 2;
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID={`crop-handle-${edges.join('-')}`}
        collapsable={false}
        style={[styles.handle, { left: x * frame.width, top: y * frame.height }]}
      >
        {edges.length === 1 && (
          <View style={sideEdge ? styles.verticalBar : styles.horizontalBar} />
        )}
      </View>
    </GestureDetector>
  );
}

interface CropCanvasProps {
  photo: { uri: string; size: Size };
  crop: Crop;
  onMove: MoveEdges;
}

function CropFrame({
  photo,
  crop,
  frame,
  onMove,
}: CropCanvasProps & { frame: Size }): ReactElement {
  const styles = useStyles();
  const { rotation, region } = crop;
  const borderWidths = {
    borderLeftWidth: region.left * frame.width,
    borderTopWidth: region.top * frame.height,
    borderRightWidth: (1 - region.right) * frame.width,
    borderBottomWidth: (1 - region.bottom) * frame.height,
  };
  return (
    // The handles overhang the photo, and Android delivers no touches outside a parent's bounds.
    <View style={styles.frame}>
      <View style={[styles.centered, frame]}>
        <Image
          source={{ uri: photo.uri }}
          accessibilityLabel={captureStrings.crop.imageLabel}
          accessible
          style={[
            styles.photo,
            rotateSize(frame, rotation),
            { transform: [{ rotate: `${rotation}deg` }] },
          ]}
        />
        <View style={[styles.dimmer, borderWidths]}>
          <View style={styles.selection}>
            <Corners length={spacing.xxl} />
          </View>
        </View>
      </View>
      {HANDLES.map((edges) => (
        <Handle key={edges.join()} edges={edges} region={region} frame={frame} onMove={onMove} />
      ))}
    </View>
  );
}

/** The photo, dimmed outside the region, with handles on the region's corners and edges. */
export function CropCanvas(props: CropCanvasProps): ReactElement {
  const styles = useStyles();
  const [space, setSpace] = useState<Size | null>(null);
  const rotatedSize = rotateSize(props.photo.size, props.crop.rotation);
  return (
    <View
      style={[styles.fill, styles.centered]}
      onLayout={({ nativeEvent: { layout } }) =>
        setSpace({ width: layout.width - 2 * MARGIN, height: layout.height - sizes.touchTarget })
      }
    >
      {space && <CropFrame {...props} frame={fitSize(rotatedSize, space)} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', padding: sizes.touchTarget / 2 },
  photo: { position: 'absolute' },
  dimmer: { position: 'absolute', inset: 0, borderColor: colors.mediaScrim },
  selection: { flex: 1, borderWidth: 1, borderColor: colors.onPaper },
  handle: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  horizontalBar: {
    width: 28,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.onPaper,
  },
  verticalBar: { width: 6, height: 28, borderRadius: radii.pill, backgroundColor: colors.onPaper },
}));
