import type { components } from '../api/generated/schema';
import type { Unsubscribe } from './subscription';

export const MAX_DEVICE_FIX_COUNT = 200;

export type DeviceFix = components['schemas']['DeviceFix'];

export type FixStreamListener = {
  onOpen(): void;
  onFixes(fixes: DeviceFix[]): void;
  /** The stream failed to open, or has ended. */
  onClose(): void;
};

/**
 * Requests reject with an `ApiError`. Its kind is `notFound` only when the server does not know the code, and
 * `invalidRequest` only when the server rejects the content.
 */
export interface DeviceLogApi {
  /** Resolves to a new pairing code. */
  registerDevice(): Promise<string>;
  /** Stores all of `fixes` or none. Repeating an upload changes nothing. */
  uploadFixes(code: string, fixes: DeviceFix[]): Promise<void>;
  /** Resolves to the latest fixes, newest first. */
  listFixes(code: string, query?: { recordedAfter: string }): Promise<DeviceFix[]>;
  deleteDevice(code: string): Promise<void>;
  mailCode(code: string, address: string): Promise<void>;
  /** Delivers the fixes that arrive while the stream is open. It does not reconnect. */
  openStream(code: string, listener: FixStreamListener): Unsubscribe;
}
