import { requireNativeModule } from 'expo';

import { voiceAssistant } from '../voiceAssistant';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const nativeModule = { setShortcuts: jest.fn() };
jest.mocked(requireNativeModule).mockReturnValue(nativeModule);

it('passes the shortcuts to the VoiceShortcuts module', async () => {
  const shortcuts = [{ id: 'template-1', phrase: 'Top-up', url: 'sila://repeats/template-1/run' }];

  await voiceAssistant.setShortcuts(shortcuts);

  expect(requireNativeModule).toHaveBeenCalledWith('VoiceShortcuts');
  expect(nativeModule.setShortcuts).toHaveBeenCalledWith(shortcuts);
});

it("rejects with the module's error", async () => {
  nativeModule.setShortcuts.mockRejectedValueOnce(new Error('ReactContextLost'));

  await expect(voiceAssistant.setShortcuts([])).rejects.toThrow('ReactContextLost');
});
