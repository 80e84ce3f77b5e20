import { createTrendScale } from '../../src/screens/reports/trendScale';

describe('createTrendScale', () => {
  it.each([
    [950, 'ones', 950],
    [12_340, 'thousands', 12.3],
    [3_555_000, 'millions', 3.56],
    [286_400_000, 'millions', 286],
    [999_999_999_999, 'billions', 1000],
  ])('shows %d in %s as %d', (income, expectedMagnitude, expectedLabel) => {
    const { magnitude, scaleAmount } = createTrendScale([{ income, costs: 0 }]);

    expect([magnitude, scaleAmount(income)]).toEqual([expectedMagnitude, expectedLabel]);
  });

  it('fits the bars to costs that exceed the income', () => {
    expect(createTrendScale([{ income: 100, costs: 400 }]).getBarRatio(100)).toBe(0.25);
  });

  it('has no scale for empty months', () => {
    expect(createTrendScale([{ income: 0, costs: 0 }])).toBeNull();
  });
});
