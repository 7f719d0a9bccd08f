import type { FeatureModule } from '../../core/runtime/featureModule';
import { startWatchSync } from './startWatchSync';

export const watchFeature: FeatureModule = { tools: [], routes: {}, start: startWatchSync };
