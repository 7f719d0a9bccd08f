import { startRuntime } from '../../../test/startRuntime';
import { saveDraft } from './shapeActions';
import { getMeasureStores } from './store';

const TRIANGLE = [
  { lat: 60, lon: 10 },
  { lat: 60, lon: 10.001 },
  { lat: 60.001, lon: 10 },
];

async function startWithDraft() {
  const { runtime } = await startRuntime();
  const { areaDraft, shapes } = getMeasureStores(runtime);
  TRIANGLE.forEach(areaDraft.addPoint);
  return { runtime, areaDraft, listNames: () => shapes.getState().items.map(({ name }) => name) };
}

it('stores one shape when the name is submitted twice', async () => {
  const { runtime, listNames } = await startWithDraft();

  await Promise.all([saveDraft(runtime, 'Meadow'), saveDraft(runtime, 'Meadow')]);

  expect(listNames()).toEqual(['Meadow']);
});

it('keeps a saved shape when its points are removed one by one and another is drawn', async () => {
  const { runtime, areaDraft, listNames } = await startWithDraft();
  await saveDraft(runtime, 'Meadow');
  TRIANGLE.forEach(() => areaDraft.removePoint(0));
  TRIANGLE.forEach(areaDraft.addPoint);

  await saveDraft(runtime, 'Orchard');

  expect(listNames()).toEqual(['Meadow', 'Orchard']);
});
