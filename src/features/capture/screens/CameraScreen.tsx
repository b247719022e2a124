import { StatusBar } from 'expo-status-bar';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components';
import { createStyles, Inline, radii, spacing, Text } from '@/design-system';
import type { CameraHandle } from '@/device/device';
import { useDevice } from '@/hooks';
import { captureStrings } from '@/strings/capture';
import { commonStrings } from '@/strings/common';

import { CameraControls } from '../components/CameraControls';
import { CameraUnavailable } from '../components/CameraUnavailable';
import { Corners } from '../components/Corners';
import { GroupingSheet } from '../components/GroupingSheet';
import { useCameraScreen } from '../hooks/useCameraScreen';

const strings = captureStrings.camera;

/** A business card is 85 by 55 millimetres. */
const CARD_ASPECT_RATIO = 85 / 55;

export function CameraScreen(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { Camera } = useDevice();
  const cameraRef = useRef<CameraHandle>(null);
  const model = useCameraScreen(cameraRef);
  const { kind, mode, isTorchOn } = model;
  const hints = model.photoCount === 0 ? strings.firstHints : strings.nextHints;

  return (
    <>
      {model.permission.access !== 'allowed' || model.status === 'failed' ? (
        <CameraUnavailable model={model} />
      ) : (
        <View style={styles.screen}>
          <StatusBar style="light" />
          <Camera
            ref={cameraRef}
            isTorchOn={isTorchOn}
            onReady={() => model.setStatus('ready')}
            onError={() => model.setStatus('failed')}
            style={StyleSheet.absoluteFill}
          />
          <Inline gap="sm" style={[styles.topBar, { paddingTop: insets.top + spacing.sm }]}>
            <IconButton
              icon="x"
              variant="media"
              label={commonStrings.close}
              onPress={model.close}
            />
            <Text
              role="heading"
              variant="small"
              weight="semibold"
              color="onMedia"
              align="center"
              maxScale={1.4}
              style={styles.hint}
            >
              {hints[kind][mode]}
            </Text>
            <IconButton
              icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
              variant={isTorchOn ? 'tinted' : 'media'}
              label={isTorchOn ? strings.torchOff : strings.torchOn}
              onPress={model.toggleTorch}
            />
          </Inline>
          <View style={styles.viewfinder}>
            <View style={kind === 'card' ? styles.cardGuide : styles.receiptGuide}>
              <Corners length={spacing.huge} radius={radii.card} />
            </View>
          </View>
          <CameraControls model={model} />
        </View>
      )}
      <GroupingSheet {...model.grouping} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.media },
  topBar: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    backgroundColor: colors.mediaScrim,
  },
  hint: { flex: 1 },
  viewfinder: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  receiptGuide: { width: '84%', height: '100%' },
  cardGuide: { width: '100%', maxHeight: '100%', aspectRatio: CARD_ASPECT_RATIO },
}));
