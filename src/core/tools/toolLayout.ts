import type { ToolConfig } from '../../store/toolConfigStore';
import type { Tool } from '../runtime/featureModule';

export type ToolLayout = {
  banners: { tool: Tool; isVisible: boolean }[];
  shown: Tool[];
  hidden: Tool[];
  /** Tools that the user has not hidden, but whose provider refuses the country. */
  unavailable: Tool[];
};

/** One config per tool, in display order. A tool without a saved config is visible and comes last. */
export function completeConfigs(tools: Tool[], savedConfigs: ToolConfig[]): ToolConfig[] {
  const knownConfigs = savedConfigs
    .filter(config => tools.some(tool => tool.id === config.toolId))
    .sort((first, second) => first.order - second.order);
  const addedConfigs = tools
    .filter(tool => !savedConfigs.some(config => config.toolId === tool.id))
    .map(tool => ({ toolId: tool.id, visible: true }));
  return [...knownConfigs, ...addedConfigs].map((config, order) => ({ ...config, order }));
}

export function buildToolLayout(
  tools: Tool[],
  savedConfigs: ToolConfig[],
  unavailableIds: string[],
): ToolLayout {
  const layout: ToolLayout = { banners: [], shown: [], hidden: [], unavailable: [] };
  for (const { toolId, visible } of completeConfigs(tools, savedConfigs)) {
    const tool = tools.find(candidate => candidate.id === toolId);
    if (tool?.placement === 'banner') {
      layout.banners.push({ tool, isVisible: visible });
    } else if (tool && !visible) {
      layout.hidden.push(tool);
    } else if (tool) {
      layout[unavailableIds.includes(toolId) ? 'unavailable' : 'shown'].push(tool);
    }
  }
  return layout;
}

export function setToolVisibility(
  configs: ToolConfig[],
  toolId: string,
  visible: boolean,
): ToolConfig[] {
  return configs.map(config => (config.toolId === toolId ? { ...config, visible } : config));
}

/** Moves a tool to the index of `targetId`. Hidden tools keep their order among the others. */
export function moveTool(configs: ToolConfig[], toolId: string, targetId: string): ToolConfig[] {
  const targetIndex = configs.findIndex(config => config.toolId === targetId);
  const reordered = configs.filter(config => config.toolId !== toolId);
  reordered.splice(targetIndex, 0, ...configs.filter(config => config.toolId === toolId));
  return reordered.map((config, order) => ({ ...config, order }));
}
