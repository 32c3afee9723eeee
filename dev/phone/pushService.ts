import { Alert } from 'react-native';

import { createScriptedPushService } from '../fakes/scriptedPushService';

function showAlert(title: string, options: string[]): Promise<string> {
  return new Promise(resolve => {
    const buttons = options.map(text => ({ text, onPress: () => resolve(text) }));
    Alert.alert(title, undefined, buttons);
  });
}

export const pushService = createScriptedPushService(showAlert);
