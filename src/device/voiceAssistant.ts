export interface AssistantShortcut {
  id: string;
  phrase: string;
  /** The link that the assistant opens. */
  url: string;
}

export interface VoiceAssistant {
  /** Replaces the user's shortcuts. An empty list withdraws them all. */
  setShortcuts(shortcuts: AssistantShortcut[]): Promise<void>;
}
