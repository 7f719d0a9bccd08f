import { screen } from '@testing-library/react-native';

import { advanceTimers, renderApp } from '../../test/renderApp';

const HEAVY_MODULES = [
  '@exodus/bytes/encoding.js',
  '@gorhom/bottom-sheet',
  '@turf/kinks',
  'd3-scale',
  'd3-shape',
  'fast-xml-parser',
  'geodesy/mgrs.js',
  'pluscodes',
  'react-hook-form',
  'react-native-sortables',
];

it('shows Home without evaluating a heavy module', async () => {
  const evaluatedNames = [];
  HEAVY_MODULES.forEach(name => jest.doMock(name, () => evaluatedNames.push(name)));

  const { emitFix } = await renderApp();
  await emitFix();
  await advanceTimers(2000);

  expect(screen.getByText('Speedometer')).toBeOnTheScreen();
  expect(evaluatedNames).toEqual([]);
});
