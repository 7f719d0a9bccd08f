import type { FakeUpstream } from './types';

export const devicesUpstreams: FakeUpstream[] = [];
