import { createNativeDevice } from '@/device/native';
import { startApp } from '@/features/app';

startApp(createNativeDevice());
