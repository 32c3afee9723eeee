import { createScriptedPushService } from '../../fakes/scriptedPushService';
import { showSystemDialog } from './systemDialog';

export const pushService = createScriptedPushService(showSystemDialog);
