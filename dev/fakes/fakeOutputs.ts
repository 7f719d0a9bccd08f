import type { BackgroundFetch, KeepAwake, Watch } from '../../src/shared/services/device';
import type {
  ConfirmOptions,
  Dialogs,
  Sound,
  SoundName,
  Vibration,
  VibrationPattern,
} from '../../src/shared/services/feedback';
import type { Clipboard, Sharing } from '../../src/shared/services/sharing';

type SharedFile = Parameters<Sharing['shareFile']>[0];

export class FakeSharing implements Sharing {
  readonly texts: string[] = [];
  readonly files: SharedFile[] = [];

  async shareText(text: string): Promise<void> {
    this.texts.push(text);
  }

  async shareFile(file: SharedFile): Promise<void> {
    this.files.push(file);
  }
}

export class FakeClipboard implements Clipboard {
  text: string | null = null;

  copyText(text: string): void {
    this.text = text;
  }
}

export class FakeSound implements Sound {
  readonly playedNames: SoundName[] = [];
  readonly loopingNames = new Set<SoundName>();

  playSound(name: SoundName, options?: { isLooping: boolean }): void {
    this.playedNames.push(name);
    if (options?.isLooping) {
      this.loopingNames.add(name);
    }
  }

  stopSound(name: SoundName): void {
    this.loopingNames.delete(name);
  }
}

export class FakeVibration implements Vibration {
  readonly patterns: VibrationPattern[] = [];
  isRepeating = false;

  vibrate(pattern: VibrationPattern): void {
    this.patterns.push(pattern);
    this.isRepeating = pattern === 'alarm';
  }

  cancelVibration(): void {
    this.isRepeating = false;
  }
}

export class FakeDialogs implements Dialogs {
  readonly shown: ConfirmOptions[] = [];
  isConfirmed = true;

  async confirm(options: ConfirmOptions): Promise<boolean> {
    this.shown.push(options);
    return this.isConfirmed;
  }
}

export class FakeKeepAwake implements KeepAwake {
  holderCount = 0;

  acquire(): () => void {
    this.holderCount += 1;
    return () => {
      this.holderCount -= 1;
    };
  }
}

export class FakeBackgroundFetch implements BackgroundFetch {
  isScheduled = false;
  task: (() => Promise<void>) | null = null;

  setTask(task: () => Promise<void>): void {
    this.task = task;
  }

  async start(): Promise<void> {
    this.isScheduled = true;
  }

  async stop(): Promise<void> {
    this.isScheduled = false;
  }

  /** Runs the task as the operating system does: only while it is scheduled. */
  async runTask(): Promise<void> {
    if (this.isScheduled) {
      await this.task?.();
    }
  }
}

export class FakeWatch implements Watch {
  readonly snapshotsJson: string[] = [];

  async sendSnapshot(snapshotJson: string): Promise<void> {
    this.snapshotsJson.push(snapshotJson);
  }
}
