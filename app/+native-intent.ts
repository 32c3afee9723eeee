export { resolveSystemLink as redirectSystemPath } from '@/navigation/systemLinks';
