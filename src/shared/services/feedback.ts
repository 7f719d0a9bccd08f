export type SoundName = 'overSpeed' | 'alarm';

/** Plays bundled sounds while the app is open, also in silent mode. */
export interface Sound {
  playSound(name: SoundName, options?: { isLooping: boolean }): void;
  stopSound(name: SoundName): void;
}

/** `tick`: 10 ms. `confirm`: 30 ms. `overSpeed`: three pulses. `alarm`: repeats until cancelled. */
export type VibrationPattern = 'tick' | 'confirm' | 'overSpeed' | 'alarm';

export interface Vibration {
  vibrate(pattern: VibrationPattern): void;
  cancelVibration(): void;
}

export type ConfirmOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
};

export interface Dialogs {
  /** Shows the system's confirmation dialog and resolves to the user's choice. */
  confirm(options: ConfirmOptions): Promise<boolean>;
}
