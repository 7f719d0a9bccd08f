import type { Unsubscribe } from '../../src/shared/services/subscription';

export class Listeners<Event> {
  private readonly listeners = new Set<(event: Event) => unknown>();

  get count(): number {
    return this.listeners.size;
  }

  add(listener: (event: Event) => unknown): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async emit(event: Event): Promise<void> {
    await Promise.all([...this.listeners].map(listener => listener(event)));
  }

  clear(): void {
    this.listeners.clear();
  }
}

/** A boolean that reports its value on subscription and on change: connectivity or the foreground state. */
export class FakeSwitch {
  readonly listeners = new Listeners<boolean>();
  value = true;

  subscribe(listener: (value: boolean) => void): Unsubscribe {
    listener(this.value);
    return this.listeners.add(listener);
  }

  set(value: boolean): void {
    this.value = value;
    this.listeners.emit(value);
  }
}
