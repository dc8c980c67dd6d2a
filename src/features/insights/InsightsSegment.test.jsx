import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildTopLink } from '@test/fixtures/insights';
import { renderApp } from '@test/renderApp';
import { pressControl } from '@test/userActions';

const CHART_WIDTH = 320;
const PRO_USER = { plan: 'pro', proUntil: '2099-01-01T00:00:00Z' };
const ZERO_TOTAL = { currentCount: 0, previousCount: 0, changePercent: null };

const renderInsights = (options) => renderApp('/workspace?segment=insights', options);

async function touchChart(locationX) {
  const chart = await screen.findByRole('img');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  const [surface] = chart.findAll((node) => node.props.onResponderGrant && node.type === 'View');
  // fireEvent would call the chart's onStartShouldSetResponder without an event.
  const event = { nativeEvent: { locationX, locationY: 60 }, preventDefault: jest.fn() };
  await act(async () => surface.props.onResponderGrant(event));
}

describe('totals', () => {
  it.each([
    ['Profile views', /6\+50%4 the week before/],
    ['Link taps', /74-8%80 the week before/],
  ])('shows %s with the change', async (name, expectedText) => {
    await renderInsights();

    expect(await screen.findByRole('radio', { name })).toHaveTextContent(expectedText);
  });

  it('shows "New" when the previous period is 0', async () => {
    const views = { ...ZERO_TOTAL, currentCount: 3 };
    await renderInsights({ records: { insightTotals: { views } } });

    expect(await screen.findByRole('radio', { name: 'Profile views' })).toHaveTextContent(/3New/);
  });

  it('invites the user to share their code when there is no data', async () => {
    await renderInsights({ records: { insightTotals: { views: ZERO_TOTAL, taps: ZERO_TOTAL } } });

    expect(await screen.findByRole('button', { name: 'Share your code' })).toBeOnTheScreen();
  });
});

describe('chart', () => {
  it('has a text alternative for the selected metric', async () => {
    await renderInsights();

    await pressControl('radio', 'Link taps');

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Taps by day, Mar 1 to Mar 7. Highest: 74 taps on Mar 5.',
    );
  });

  it('selects the peak at first', async () => {
    await renderInsights();

    expect(await screen.findByRole('adjustable')).toHaveAccessibilityValue({
      text: 'Thu, Mar 5, 6 views, 4 the week before',
    });
  });

  it('shows the values of the touched day', async () => {
    await renderInsights();

    await touchChart(12);

    expect(screen.getByRole('adjustable')).toHaveTextContent('0 views0 the week beforeSun, Mar 1');
  });

  it('puts today on the left in Arabic', async () => {
    await renderInsights({ user: { locale: 'ar' } });

    await touchChart(12);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 7 });
  });

  it('steps through the days with a screen reader, up to today', async () => {
    await renderInsights();
    const slider = await screen.findByRole('adjustable');

    for (let step = 0; step < 3; step += 1) {
      fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    }

    expect(slider).toHaveAccessibilityValue({ text: /^Sat, Mar 7/ });
  });
});

describe('on the free plan', () => {
  it.each(['30 days, requires Pro', '90 days, requires Pro', 'Unlock with Pro'])(
    'opens the Paywall from "%s"',
    async (name) => {
      await renderInsights();

      await pressControl('button', name);

      expect(screen).toHavePathnameWithParams('/paywall?reason=insights');
    },
  );

  it('shows the requested range after a purchase', async () => {
    await renderInsights();
    await pressControl('button', '90 days, requires Pro');
    await pressControl('button', 'Subscribe');

    await pressControl('button', 'Continue');

    expect(await screen.findByRole('radio', { name: '90 days' })).toBeChecked();
  });
});

describe('on Pro', () => {
  it('shows the selected range', async () => {
    await renderInsights({ user: PRO_USER });

    await pressControl('radio', '30 days');

    expect(await screen.findByRole('img', { name: /Feb 6 to Mar 7/ })).toBeOnTheScreen();
  });

  it('lists the top links', async () => {
    await renderInsights({ user: PRO_USER, records: { topLinks: [buildTopLink()] } });

    expect(await screen.findByRole('listitem', { name: 'Showreel, 38 taps' })).toBeOnTheScreen();
  });

  it('reads the top links again on return to the tab', async () => {
    const { api } = await renderInsights({
      user: PRO_USER,
      records: { topLinks: [buildTopLink()] },
    });
    await pressControl('tab', 'Home');
    api.records.topLinks[0].title = 'Reel';

    await pressControl('tab', 'Workspace');

    expect(await screen.findByRole('listitem', { name: 'Reel, 38 taps' })).toBeOnTheScreen();
  });

  it('locks the ranges when the server reports that Pro lapsed', async () => {
    const { api } = await renderInsights({ user: PRO_USER });
    api.setError('getInsights', 'pro_required');
    await pressControl('radio', '30 days');

    await pressControl('button', 'Close');

    expect(screen.getByRole('button', { name: '30 days, requires Pro' })).toBeOnTheScreen();
  });
});
