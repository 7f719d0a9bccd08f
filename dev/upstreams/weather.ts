import type { FakeUpstream } from './types';

export const weatherUpstreams: FakeUpstream[] = [];
