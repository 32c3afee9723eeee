import * as Haptics from 'expo-haptics';

export function playSelectionHaptic() {
  void Haptics.selectionAsync();
}

export function playResultHaptic(isSuccess: boolean) {
  const feedbackTypes = Haptics.NotificationFeedbackType;
  void Haptics.notificationAsync(isSuccess ? feedbackTypes.Success : feedbackTypes.Error);
}
