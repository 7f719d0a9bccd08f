import type { Tool } from '../runtime/featureModule';
import { buildToolLayout, completeConfigs, moveTool, setToolVisibility } from './toolLayout';

const createTools = (...ids: string[]) => ids.map(id => ({ id, placement: 'grid' }) as Tool);
const listIds = (tools: Tool[]) => tools.map(tool => tool.id);
const TOOLS = createTools('a', 'b', 'c', 'd');
const DEFAULT_CONFIGS = completeConfigs(TOOLS, []);

it('appends a tool from a later release to the saved order', () => {
  const saved = completeConfigs(createTools('d', 'c', 'a'), []);

  expect(listIds(buildToolLayout(TOOLS, saved, []).shown)).toEqual(['d', 'c', 'a', 'b']);
});

it('drops the config of a tool that no longer exists', () => {
  const configs = completeConfigs(createTools('a'), DEFAULT_CONFIGS);

  expect(configs).toEqual([{ toolId: 'a', visible: true, order: 0 }]);
});

it.each([
  ['a', 'c', ['b', 'c', 'a', 'd']],
  ['d', 'b', ['a', 'd', 'b', 'c']],
  ['b', 'b', ['a', 'b', 'c', 'd']],
])('moves %s to the index of %s', (toolId, targetId, expectedIds) => {
  const configs = moveTool(DEFAULT_CONFIGS, toolId, targetId);

  expect(listIds(buildToolLayout(TOOLS, configs, []).shown)).toEqual(expectedIds);
});

it('moves a tool past a hidden one', () => {
  const configs = moveTool(setToolVisibility(DEFAULT_CONFIGS, 'b', false), 'a', 'c');

  expect(listIds(buildToolLayout(TOOLS, configs, []).shown)).toEqual(['c', 'a', 'd']);
});

it('separates an unavailable tool from the shown ones', () => {
  const { shown, unavailable } = buildToolLayout(TOOLS, [], ['c']);

  expect([listIds(shown), listIds(unavailable)]).toEqual([['a', 'b', 'd'], ['c']]);
});
