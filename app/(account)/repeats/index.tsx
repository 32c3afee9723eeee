import { TemplatesScreen } from '@/features/repeats';

export default TemplatesScreen;
