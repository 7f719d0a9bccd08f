import type { DeviceLogApi } from '../../src/shared/services/deviceLogApi';

export class FakeDeviceLogServer implements DeviceLogApi {}
