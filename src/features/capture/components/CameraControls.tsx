import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton } from '@/components';
import {
  createStyles,
  Inline,
  opacities,
  radii,
  sizes,
  spacing,
  Stack,
  Text,
  Touchable,
  useAnnouncement,
} from '@/design-system';
import { captureStrings } from '@/strings/capture';

import type { CameraMode, CameraScreenModel } from '../hooks/useCameraScreen';

const strings = captureStrings.camera;
const MODES: CameraMode[] = ['single', 'several', 'pages'];
const SHUTTER_SIZE = 72;

function ModeSelector({ kind, mode, setMode }: CameraScreenModel): ReactElement {
  const styles = useStyles();
  return (
    <Inline role="radiogroup" aria-label={strings.modeLabel} justify="center" wrap>
      {MODES.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === mode}
          haptic="tick"
          onPress={() => setMode?.(option)}
          style={styles.line}
        >
          <View style={[styles.mode, option === mode && styles.selectedMode]}>
            <Text
              variant="small"
              weight="semibold"
              maxScale={1.3}
              color={option === mode ? 'media' : 'onMedia'}
            >
              {strings.modes[kind][option]}
            </Text>
          </View>
        </Touchable>
      ))}
    </Inline>
  );
}

/** The bottom bar: the mode or the photo counter above the gallery shortcut, shutter and Done. */
export function CameraControls({ model }: { model: CameraScreenModel }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const counter = model.photoCount > 0 ? strings.photoCount(model.photoCount) : null;
  useAnnouncement(counter);

  return (
    <Stack gap="sm" style={[styles.bar, { paddingBottom: insets.bottom + spacing.xl }]}>
      {model.setMode && <ModeSelector {...model} />}
      {counter && (
        <View style={styles.line}>
          <Text weight="semibold" color="onMedia" align="center" isTabular>
            {counter}
          </Text>
        </View>
      )}
      <Inline>
        <Stack flex={1} align="center">
          {model.lastPhotoUri ? (
            <Image source={model.lastPhotoUri} accessibilityLabel="" style={styles.lastPhoto} />
          ) : (
            <IconButton
              icon="images"
              variant="media"
              label={captureStrings.source.gallery}
              onPress={model.openGallery}
            />
          )}
        </Stack>
        <Touchable
          aria-label={strings.shutter}
          disabled={!model.canTakePhoto}
          haptic="impact"
          onPress={model.takePhoto}
          style={styles.shutter}
        >
          <View style={[styles.shutterDisc, !model.canTakePhoto && styles.disabled]} />
        </Touchable>
        <Stack flex={1} align="center">
          {counter && <Button size="medium" label={strings.done} onPress={model.finish} />}
        </Stack>
      </Inline>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { paddingTop: spacing.sm, backgroundColor: colors.mediaScrim },
  line: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  mode: { paddingHorizontal: spacing.md, paddingVertical: 6, borderRadius: radii.pill },
  selectedMode: { backgroundColor: colors.onMedia },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.onMedia,
    borderRadius: radii.pill,
  },
  lastPhoto: {
    width: sizes.row,
    height: sizes.row,
    borderWidth: 2,
    borderColor: colors.onMedia,
    borderRadius: radii.control,
  },
  shutterDisc: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.onMedia },
  disabled: { opacity: opacities.disabled },
}));
