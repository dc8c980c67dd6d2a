import { screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { billing as productionBilling } from '@/services/billing';
import { buildPlaces } from '@test/fixtures/places';
import { advanceTime, renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

import { createFakeBilling } from '../../../dev/billing.fake';

function renderPaywall({ billing, ...options } = {}) {
  const services = { billing: { ...createFakeBilling(), ...billing } };
  return renderApp('/paywall', { services, ...options });
}

describe('offer', () => {
  it.each([
    ['links', 'The free plan stops at 10 links.'],
    ['places', 'The free plan stops at 5 places.'],
    ['insights', 'Longer insights and top links need Pro.'],
  ])('explains the reason %s', async (reason, expectedMessage) => {
    await renderApp(`/paywall?reason=${reason}`);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("shows the store's price", async () => {
    await renderPaywall({ billing: { getOffer: async () => ({ priceText: '₹399' }) } });

    expect(await screen.findByText('₹399')).toBeOnTheScreen();
  });

  it('disables Subscribe while the price loads', async () => {
    await renderPaywall({ billing: { getOffer: () => new Promise(() => {}) } });

    expect(screen.getByRole('progressbar', { name: 'Loading the price' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  it('loads the price on Retry', async () => {
    const getOffer = jest.fn().mockResolvedValue({ priceText: '$4.99' });
    await renderPaywall({ billing: { getOffer: getOffer.mockRejectedValueOnce(new Error()) } });

    await pressButton('Retry');

    expect(await screen.findByText('$4.99')).toBeOnTheScreen();
  });

  it('disables Subscribe and Restore while offline', async () => {
    const { setOffline } = await renderPaywall();

    await setOffline(true);

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  it('offers no purchase with the production billing', async () => {
    await renderPaywall({ billing: productionBilling });

    expect(await screen.findByText('Subscriptions are unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Subscribe|Restore/ })).toBeNull();
  });
});

describe('Subscribe', () => {
  it('shows Pro once the server accepts the receipt', async () => {
    await renderPaywall();

    await pressButton('Subscribe');

    expect(await screen.findByRole('heading', { name: "You're on Pro" })).toBeOnTheScreen();
  });

  it.each([
    ['cancel', /Purchase cancelled/],
    ['fail', /The purchase didn't go through/],
  ])('sends no receipt for the outcome %s', async (outcome, expectedMessage) => {
    const billing = createFakeBilling({ selectOutcome: async () => outcome });
    const { api } = await renderPaywall({ billing });

    await pressButton('Subscribe');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(api.getRequests('submitReceipt')).toEqual([]);
  });

  it('stays on the free plan when the server rejects the receipt', async () => {
    await renderPaywall({ errors: { submitReceipt: 'invalid_receipt' } });

    await pressButton('Subscribe');

    expect(await screen.findByText(/We couldn't verify this purchase/)).toBeOnTheScreen();
    expect(screen.queryByText("You're on Pro")).toBeNull();
  });
});

describe('Restore', () => {
  it("activates the store account's subscription", async () => {
    await renderPaywall({ billing: { restorePurchases: async () => ({ receipt: 'dev:1' }) } });

    await pressButton('Restore');

    expect(await screen.findByRole('heading', { name: "You're on Pro" })).toBeOnTheScreen();
  });

  it('says that there is nothing to restore', async () => {
    await renderPaywall();

    await pressButton('Restore');

    expect(await screen.findByText(/Nothing to restore/)).toBeOnTheScreen();
  });
});

describe('the interrupted action', () => {
  beforeEach(async () => {
    await renderApp('/places', { records: { places: buildPlaces(5) } });
    await pressButton('Add');
  });

  it('continues after a purchase', async () => {
    await pressButton('Subscribe');
    await pressButton('Continue');

    expect(screen).toHavePathname('/places/add');
  });

  it('does not run when the Paywall closes without a purchase', async () => {
    await pressButton('Close');

    expect(screen).toHavePathname('/places');
  });
});

describe('receipt recovery', () => {
  async function purchaseWithError(errorCode) {
    const selectOutcome = jest.fn(async () => 'succeed');
    const app = await renderPaywall({
      billing: createFakeBilling({ selectOutcome }),
      errors: { submitReceipt: errorCode },
    });
    await pressButton('Subscribe');
    await advanceTime(100);
    app.api.clearError('submitReceipt');
    return { ...app, selectOutcome };
  }

  it('sends an unsent receipt at the next launch', async () => {
    const { restartApp } = await purchaseWithError('network_error');

    await restartApp('/paywall');

    expect(await screen.findByRole('heading', { name: "You're on Pro" })).toBeOnTheScreen();
  });

  it('retries an unsent receipt without a second purchase', async () => {
    const { selectOutcome } = await purchaseWithError('network_error');

    await pressButton('Activate Pro');

    expect(await screen.findByRole('heading', { name: "You're on Pro" })).toBeOnTheScreen();
    expect(selectOutcome).toHaveBeenCalledTimes(1);
  });

  it('does not send a rejected receipt again', async () => {
    const { api, restartApp } = await purchaseWithError('invalid_receipt');

    await restartApp('/paywall');

    expect(api.getRequests('submitReceipt')).toHaveLength(1);
  });

  it("sends the receipt when the app was terminated during the store's sheet", async () => {
    const { api, restartApp } = await renderPaywall({
      billing: {
        purchaseSubscription: () => new Promise(() => {}),
        getStatus: async () => ({ receipt: 'dev:1' }),
      },
    });
    await pressButton('Subscribe');

    await restartApp('/paywall');

    expect(api.getRequests('submitReceipt')).toMatchObject([{ body: { receipt: 'dev:1' } }]);
  });

  it('does not claim a subscription that this account did not buy', async () => {
    const { api } = await renderPaywall({
      billing: { getStatus: async () => ({ receipt: 'dev:1' }) },
    });

    expect(api.getRequests('submitReceipt')).toEqual([]);
  });
});

describe('at 200% text size', () => {
  const defaultWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...defaultWindow, width: 390, fontScale: 2 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  it('scrolls Subscribe with the benefits', async () => {
    await renderPaywall();

    const content = within(screen.UNSAFE_getAllByType(ScrollView).at(-1));
    expect(await content.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });
});
