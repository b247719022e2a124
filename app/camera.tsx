export { CameraScreen as default } from '@/features/capture';
