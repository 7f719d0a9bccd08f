import { createFormatter } from '../../../shared/utils/formatter';
import { createElevationSchema } from './calibration';

const createSchema = units =>
  createElevationSchema(
    createFormatter({ units, coordinateFormat: 'decimal', locale: 'en-GB', uses24HourClock: true }),
  );

it.each([
  ['1200', 1200],
  ['1,200', 1200],
  ['1.200', 1200],
  ['1 200', 1200],
  ['1,200.5', 1200.5],
  ['1.200,5', 1200.5],
  ['12,5', 12.5],
  ['−430', -430],
  ['0', 0],
])('reads %j as %d m', (text, expectedM) => {
  expect(createSchema('metric').parse(text)).toBe(expectedM);
});

it('reads feet in imperial units', () => {
  expect(createSchema('imperial').parse('14,505')).toBeCloseTo(4421.1, 1);
});

it.each(['', 'high', '9001', '-501'])('refuses %j and names the range', text => {
  const { error } = createSchema('metric').safeParse(text);

  expect(error.issues[0].message).toBe('Enter an elevation from −500 to 9,000 m');
});
