import { classifyQuery } from './classifyQuery';

it.each([
  ['  Kaivokatu \n 2 ', 'Kaivokatu 2'],
  ['00100', '00100'],
  ['114 55', '114 55'],
  ['70.040-010', '70.040-010'],
  ['geo:0,0?q=12+Mill+Lane,+34+Harbour', '12 Mill Lane, 34 Harbour'],
  ['https://maps.apple.com/?address=Kaivokatu%202', 'Kaivokatu 2'],
  ['https://www.google.com/maps/place/Helsinki+Cathedral', 'Helsinki Cathedral'],
  ['Ateneum https://maps.app.goo.gl/Ab12Cd34Ef56', 'Ateneum'],
  ['https://www.google.com/maps/dir/Paris/Lyon/@47.3,3.5,8z/data=!4m14', 'Lyon'],
  ['https://www.google.com/maps/search/pizza/@48.85,2.29,14z', 'pizza'],
  ['https://maps.google.com/?q=Eiffel+Tower&ll=48.8,2.2', 'Eiffel Tower'],
  ['https://www.openstreetmap.org/search?query=Bern#map=5/46.4/7.1', 'Bern'],
])('searches %j as text', (fieldText, text) => {
  expect(classifyQuery(fieldText)).toEqual({ kind: 'text', text });
});

it.each([
  ['V75V+8Q Paris', 'shortPlusCode'],
  ['https://maps.app.goo.gl/Ab12Cd34Ef56', 'unreadableLink'],
  ['91.5, 10.2', 'invalidCoordinates'],
  ['40.68925° N 74.0445° O', 'invalidCoordinates'],
  ['maps.app.goo.gl/Ab12Cd34Ef56', 'unreadableLink'],
  ['48.85837,', 'invalidCoordinates'],
  ['a'.repeat(201), 'tooLong'],
])('names the problem with %j', (fieldText, problem) => {
  expect(classifyQuery(fieldText)).toEqual({ kind: 'invalid', problem });
});
