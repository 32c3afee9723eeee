import { NewTemplateScreen } from '@/features/repeats';

export default NewTemplateScreen;
