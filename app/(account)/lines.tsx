import { LinesScreen } from '@/features/lines';

export default LinesScreen;
