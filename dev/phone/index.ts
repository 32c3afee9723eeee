import { nativeAdapters } from '@/device/native/nativeAdapters';
import { registerApp } from '@/registerApp';
import { pushService } from './pushService';

registerApp({ ...nativeAdapters, pushService }, process.env.EXPO_PUBLIC_API_URL);
