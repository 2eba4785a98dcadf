import {expect, test} from '../support/browser';
import {card} from '../support/steps';

const boxesOf = async locator => {
  await locator.first().waitFor();
  return locator.evaluateAll(all =>
    all.map(each => each.getBoundingClientRect().toJSON()),
  );
};

for (const text of [100, 200]) {
  test(`a toast leaves the footer’s buttons free with text at ${text}%`, async ({
    app,
    page,
  }) => {
    await app.open({sample: 'demo', open: 'item/headphones', text});
    await app.tap('Add to sandbox');
    const [toast] = await boxesOf(page.getByRole('alert'));
    const [footer] = await boxesOf(page.getByTestId('footer'));
    expect(footer.top - toast.bottom).toBeCloseTo(12, 0);

    await app.tap('Back');
    await expect
      .poll(async () => (await boxesOf(page.getByRole('alert')))[0].bottom)
      .toBe(844 - 88);
  });

  test(`the savings bars share one scale with text at ${text}%`, async ({
    app,
  }) => {
    await app.open({sample: 'demo', open: 'item/shoes', text});
    const bars = await boxesOf(
      card(app, 'If you invested it').locator('[aria-hidden] > div'),
    );
    const perYuan = [926.34, 1044.29, 1213.07].map(
      (value, index) => bars[index].width / value,
    );
    expect(new Set(bars.map(({left}) => left)).size).toBe(1);
    expect(Math.max(...perYuan) / Math.min(...perYuan)).toBeCloseTo(1);
  });
}

test.describe('in Chinese', () => {
  test.use({locale: 'zh-CN'});

  test('the curve’s axis keeps the minus of its widest figure', async ({
    app,
    page,
  }) => {
    await app.open({sample: 'extreme', open: 'item/headphones'});
    const chart = page.getByTestId('balance-chart');
    const [tick] = await boxesOf(chart.getByText('−1000万'));
    expect(tick.left).toBeGreaterThanOrEqual((await chart.boundingBox()).x);
  });
});
