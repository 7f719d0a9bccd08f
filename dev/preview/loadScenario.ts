import type { Scenario, ScenarioModule } from '../scenarios/scenario';

const MODULE_LOADERS = import.meta.glob<ScenarioModule>([
  '../scenarios/*.ts',
  '!../scenarios/scenario.ts',
]);

export const SCENARIO_GROUPS = Object.keys(MODULE_LOADERS).map(path =>
  path.replace(/^.*\/|\.ts$/g, ''),
);

export function loadScenarioGroup(group: string): Promise<ScenarioModule> {
  const load = MODULE_LOADERS[`../scenarios/${group}.ts`];
  if (!load) {
    throw new Error(
      `Scenario group must be one of ${SCENARIO_GROUPS.join(', ')}, received ${group}`,
    );
  }
  return load();
}

export const seedDemoData: NonNullable<Scenario['seed']> = async (...context) => {
  for (const module of await Promise.all(SCENARIO_GROUPS.map(loadScenarioGroup))) {
    await module.seedDemo?.(...context);
  }
};

export async function loadScenario(name: string): Promise<Scenario> {
  if (name === 'demo') {
    return { seed: seedDemoData };
  }
  const [group = '', key = ''] = name.split('/');
  const scenario = (await loadScenarioGroup(group)).scenarios[key];
  if (!scenario) {
    throw new Error(`Unknown scenario ${name}`);
  }
  return scenario;
}
