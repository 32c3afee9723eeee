import { nativeAdapters } from '@/device/native/nativeAdapters';
import { registerApp } from '@/registerApp';

registerApp(nativeAdapters, process.env.EXPO_PUBLIC_API_URL);
