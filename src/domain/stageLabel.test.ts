import { getStageLabel } from './stageLabel';

test.each([
  ['Apple Watch', 'Core'],
  ['Apple\u00A0Watch de Marie', 'Core'],
  ['Oura', 'Light'],
  ['Fitbit', 'Light'],
])('labels the core stage of %s as %s', (sourceName, label) => {
  expect(getStageLabel('core', sourceName)).toBe(label);
});
