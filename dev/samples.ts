import { Asset } from 'expo-asset';

const sampleModules = require.context('./samples', false, /\.(jpg|png|pdf)$/);

export const SAMPLE_NAMES = sampleModules.keys().map((key) => key.replace('./', ''));
export const IMAGE_SAMPLE_NAMES = SAMPLE_NAMES.filter((name) => !name.endsWith('.pdf'));
export const DEFAULT_CAMERA_SAMPLE =
  IMAGE_SAMPLE_NAMES.find((name) => name.startsWith('receipt')) ?? '';

export function getSampleUri(name: string): string {
  return Asset.fromModule(sampleModules(`./${name}`)).uri;
}
