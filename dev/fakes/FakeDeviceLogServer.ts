import { ApiError, type ApiErrorKind } from '../../src/shared/api/apiError';
import type { components } from '../../src/shared/api/generated/schema';
import { REQUEST_TIMEOUT_MILLIS } from '../../src/shared/api/httpClient';
import {
  type DeviceFix,
  type DeviceLogApi,
  type FixStreamListener,
  MAX_DEVICE_FIX_COUNT,
} from '../../src/shared/services/deviceLogApi';
import type { Unsubscribe } from '../../src/shared/services/subscription';
import { isValidPosition } from '../../src/shared/utils/geodesy';

type UploadedFix = components['schemas']['UploadedFixRequest'];

export const FIRST_CODE = 'K7QM4XTD';

/** The device log API in memory. Its payloads are the types of the server's OpenAPI file. */
export class FakeDeviceLogServer implements DeviceLogApi {
  /** Each device's fixes by code, newest first. */
  readonly logs = new Map<string, DeviceFix[]>();
  readonly mails: { code: string; address: string }[] = [];
  readonly streams = new Set<{ code: string; listener: FixStreamListener }>();
  /** While set, every request fails with this kind, and no stream opens. */
  failure: ApiErrorKind | null = null;
  /** From `REQUEST_TIMEOUT_MILLIS` on, requests time out. */
  delayMillis = 0;
  acceptsStreams = true;
  requestCount = 0;
  private registrationCount = 0;

  async registerDevice(): Promise<string> {
    await this.receiveRequest();
    const count = this.registrationCount++;
    const code = count === 0 ? FIRST_CODE : `W9RB${String(count).padStart(4, '0')}`;
    this.logs.set(code, []);
    return code;
  }

  async uploadFixes(code: string, fixes: UploadedFix[]): Promise<void> {
    await this.receiveRequest();
    const log = this.getLog(code);
    if (fixes.length > MAX_DEVICE_FIX_COUNT || !fixes.every(isValidPosition)) {
      throw new ApiError('invalidRequest');
    }
    const newFixes = fixes.filter(fix => !log.some(storedFix => storedFix.time === fix.time));
    const sortedFixes = [...log, ...newFixes].sort(
      (first, second) => Date.parse(second.time) - Date.parse(first.time),
    );
    this.logs.set(code, sortedFixes.slice(0, MAX_DEVICE_FIX_COUNT));
    this.streams.forEach(stream => stream.code === code && stream.listener.onFixes(newFixes));
  }

  async listFixes(code: string, query?: { recordedAfter: string }): Promise<DeviceFix[]> {
    await this.receiveRequest();
    return this.getLog(code).filter(
      fix => !query || Date.parse(fix.time) > Date.parse(query.recordedAfter),
    );
  }

  async deleteDevice(code: string): Promise<void> {
    await this.receiveRequest();
    if (!this.logs.delete(code)) {
      throw new ApiError('notFound');
    }
    this.closeStreams(code);
  }

  async mailCode(code: string, address: string): Promise<void> {
    await this.receiveRequest();
    this.getLog(code);
    this.mails.push({ code, address });
  }

  openStream(code: string, listener: FixStreamListener): Unsubscribe {
    const stream = { code, listener };
    const handshakeTimer = setTimeout(() => {
      if (this.acceptsStreams && this.failure === null && this.logs.has(code)) {
        this.streams.add(stream);
        listener.onOpen();
      } else {
        listener.onClose();
      }
    }, this.delayMillis);
    return () => {
      clearTimeout(handshakeTimer);
      this.streams.delete(stream);
    };
  }

  closeStreams(code: string): void {
    for (const stream of [...this.streams].filter(openStream => openStream.code === code)) {
      this.streams.delete(stream);
      stream.listener.onClose();
    }
  }

  private getLog(code: string): DeviceFix[] {
    const log = this.logs.get(code);
    if (!log) {
      throw new ApiError('notFound');
    }
    return log;
  }

  private async receiveRequest(): Promise<void> {
    this.requestCount += 1;
    const waitMillis = Math.min(this.delayMillis, REQUEST_TIMEOUT_MILLIS);
    if (waitMillis > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, waitMillis));
    }
    const failure = waitMillis === REQUEST_TIMEOUT_MILLIS ? 'timeout' : this.failure;
    if (failure) {
      throw new ApiError(failure);
    }
  }
}
