import { buildNameLabels } from './chartAxes';

const PLOT = { left: 0, right: 300, top: 0, bottom: 100 };

it.each([
  ['Ana', 'Maximilian', ['Ana', 'Maximil…']],
  ['Ruiz, Ana', 'Okafor, Ben', ['Ruiz', 'Okafor']],
  ['Ruiz, Ana', 'Ruiz,Mateo', ['Ana', 'Mateo']],
])('labels %s and %s as %j', (white, black, expectedTexts) => {
  const labels = buildNameLabels(PLOT, { white, black }, PLOT.right, { white: 20, black: 80 });

  expect(labels.map((label) => label.text)).toEqual(expectedTexts);
});
