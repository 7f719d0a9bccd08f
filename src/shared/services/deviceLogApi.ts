export interface DeviceLogApi {}
