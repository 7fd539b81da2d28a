import { pressButton } from '../../../../test/app/actions';
import { launchSignedIn } from '../../../../test/app/launch';
import { getTotal, resumeDraft, reviewDraft } from '../../../../test/app/ordering';
import { buildDraft, buildDraftLine, buildProduct } from '../../../../test/builders';
import { ProductThumbnail } from '../../../components/ProductThumbnail';

// The mock is not memoized, so it is called each time that its row renders.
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

    await pressButton('One more Product 2');

    expect(new Set(ProductThumbnail.mock.calls.map(([{ productId }]) => productId))).toEqual(new Set([2]));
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
