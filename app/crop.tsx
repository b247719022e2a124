export { CropScreen as default } from '@/features/capture';
