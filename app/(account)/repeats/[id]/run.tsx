import { RunTemplateScreen } from '@/features/repeats';

export default RunTemplateScreen;
