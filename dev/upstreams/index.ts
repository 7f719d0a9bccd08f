import { devicesUpstreams } from './devices';
import { photonUpstream } from './photon';
import { weatherUpstreams } from './weather';

export const FAKE_UPSTREAMS = [photonUpstream, ...weatherUpstreams, ...devicesUpstreams];
