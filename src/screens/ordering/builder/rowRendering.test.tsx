import { pressButton } from '../../../../test/app/actions';
import { launchSignedIn } from '../../../../test/app/launch';
import { getTotal, resumeDraft, reviewDraft } from '../../../../test/app/ordering';
import { buildDraft, buildDraftLine, buildProduct } from '../../../../test/builders';
import { ProductThumbnail } from '../../../components/ProductThumbnail';
import { QuantityStepper } from '../shared/QuantityStepper';

// The mocks are not memoized, so each is called whenever its parent renders.
jest.mock('../shared/QuantityStepper', () => ({
  QuantityStepper: jest.fn(jest.requireActual('../shared/QuantityStepper').QuantityStepper),
}));
jest.mock('../../../components/ProductThumbnail', () => ({ ProductThumbnail: jest.fn(() => null) }));

it.each([
  ['builder', resumeDraft],
  ['review', reviewDraft],
])(
  'a quantity change in the %s renders its own row and the totals, and no other row',
  async (_name, openScreen) => {
    const productIds = [1, 2, 3];
    await launchSignedIn({
      products: productIds.map((id) => buildProduct({ id })),
      drafts: [buildDraft({ lines: productIds.map((productId) => buildDraftLine({ productId })) })],
    });
    await openScreen();
    ProductThumbnail.mockClear();
    QuantityStepper.mockClear();

    await pressButton('One more Product 2');

    const renderedIds = [
      ...ProductThumbnail.mock.calls.map(([{ productId }]) => productId),
      ...QuantityStepper.mock.calls.map(([{ product }]) => product.id),
    ];
    expect(new Set(renderedIds)).toEqual(new Set([2]));
    expect(getTotal()).toHaveTextContent(/€80\.00/);
  },
);

it('the builder shows the current total after a change in the review', async () => {
  await launchSignedIn({ drafts: [buildDraft({ lines: [buildDraftLine()] })] });
  await reviewDraft();
  await pressButton('One more Product 1');

  await pressButton('Back');

  expect(getTotal()).toHaveTextContent(/€40\.00/);
});
