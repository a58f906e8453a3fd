import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../test/app/renderApp';
import { openTestStore } from '../../../test/app/testStore';

async function openHelpScreen(regionCode) {
  const device = await openTestStore();
  device.services.locale.getRegionCode.mockReturnValue(regionCode);
  await renderApp(device);
  await pressButton('Ask');
  await pressButton('Need help?');
}

beforeEach(() => jest.useFakeTimers());

it.each([
  ['DE', '116 111'],
  ['MX', '800 911 2000'],
])('shows the helpline of %s', async (regionCode, expected) => {
  await openHelpScreen(regionCode);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each(['FR', null])(
  'shows the advice without a number for the region %s',
  async regionCode => {
    await openHelpScreen(regionCode);

    expect(screen.getByText(/tell a grown-up you trust/)).toBeOnTheScreen();
    expect(screen.queryByText(/\d/)).toBeNull();
  },
);
