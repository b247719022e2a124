import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton } from '@/components';
import { createStyles, Inline, sizes, spacing, Stack, Text, useTheme } from '@/design-system';
import { isFullCrop } from '@/domain/crop';
import { captureStrings } from '@/strings/capture';
import { commonStrings } from '@/strings/common';

import { CropCanvas } from '../components/CropCanvas';
import { CropTool } from '../components/CropTool';
import { EdgeAdjuster } from '../components/EdgeAdjuster';
import { useCropScreen } from '../hooks/useCropScreen';

const strings = captureStrings.crop;

export function CropScreen(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const model = useCropScreen();
  const [isAdjusting, setIsAdjusting] = useState(false);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <Inline style={styles.header}>
        <IconButton icon="x" variant="media" label={commonStrings.close} onPress={model.cancel} />
        <Text role="heading" variant="heading" color="onMedia" align="center" style={styles.title}>
          {strings.title}
        </Text>
      </Inline>

      {model.photo ? (
        <CropCanvas photo={model.photo} crop={model.crop} onMove={model.moveEdges} />
      ) : (
        <ActivityIndicator
          aria-label={commonStrings.loading}
          color={colors.onMedia}
          style={styles.fill}
        />
      )}

      <Stack gap="md" style={styles.controls}>
        {isAdjusting && <EdgeAdjuster region={model.crop.region} onMove={model.moveEdges} />}
        <Inline align="flex-start">
          {model.retake && <CropTool icon="camera" label={strings.retake} onPress={model.retake} />}
          <CropTool icon="rotate-cw" label={strings.rotate} onPress={model.rotate} />
          <CropTool
            icon="crop"
            label={strings.adjust}
            isExpanded={isAdjusting}
            onPress={() => setIsAdjusting(!isAdjusting)}
          />
          <CropTool
            icon="refresh-cw"
            label={strings.reset}
            isDisabled={isFullCrop(model.crop)}
            onPress={model.reset}
          />
        </Inline>
        <Button label={strings.usePhoto} isLoading={model.isBusy} onPress={model.confirm} />
      </Stack>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.media },
  header: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  title: { flex: 1, marginEnd: sizes.touchTarget },
  fill: { flex: 1 },
  controls: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
}));
