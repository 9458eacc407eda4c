import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TestIds } from 'react-native-google-mobile-ads';
import { BANNER_UNITS } from '../../src/config/app';
import { gatherAdConsent } from '../../src/services/ads';
import { launch, press, pressIcon, tab } from '../support/app';
import { dataWith } from '../support/builders';
import { phone } from '../support/phone';

const consent = (canRequestAds, privacyOptionsRequirementStatus = 'NOT_REQUIRED') =>
  phone.consent.getConsentInfo.mockResolvedValue({ canRequestAds, privacyOptionsRequirementStatus });
const banners = (options) => screen.queryAllByTestId('ad-banner', options);
const nativeBanner = () => banners()[0].children[0].findByProps({ manualImpressionsEnabled: false });

test('a banner is on the three lists and nowhere else, and an unseen tab asks for none', async () => {
  consent(true);
  await launch(dataWith());
  expect(banners({ includeHiddenElements: true })).toHaveLength(0);
  const counts = {};
  for (const name of ['Overtime', 'Settlement', 'Info', 'Pay', 'Unemployment']) {
    await tab(name);
    counts[name] = banners().length;
  }
  expect(counts).toEqual({ Pay: 0, Overtime: 1, Settlement: 0, Info: 1, Unemployment: 1 });
  await press('Check my eligibility');
  expect(banners()).toHaveLength(0);
  expect(phone.ads.initialize).toHaveBeenCalledTimes(1);
});

test('it has no height until loaded, is gone after a failure, and its request is empty', async () => {
  consent(true);
  await launch(dataWith());
  await tab('Overtime');
  expect(banners()[0]).toHaveStyle({ height: 0 });
  expect(nativeBanner().props).toMatchObject({ unitId: TestIds.ADAPTIVE_BANNER, request: '{}' });
  fireEvent(nativeBanner(), 'nativeEvent', { nativeEvent: { type: 'onAdLoaded', width: 360, height: 100 } });
  expect(banners()[0]).not.toHaveStyle({ height: 0 });
  fireEvent(nativeBanner(), 'nativeEvent', {
    nativeEvent: { type: 'onAdFailedToLoad', code: 'no-fill', message: 'No fill' },
  });
  expect(banners()).toHaveLength(0);
});

test('without consent the SDK is not started', async () => {
  await launch();
  await tab('Info');
  expect(banners()).toHaveLength(0);
  expect(phone.ads.initialize).not.toHaveBeenCalled();
});

test('a consent request that hangs does not delay the first screen', async () => {
  phone.consent.requestInfoUpdate.mockReturnValue(new Promise(() => undefined));
  await launch();
  expect(phone.consent.requestInfoUpdate).toHaveBeenCalled();
  expect(screen.getByText('Add your job')).toBeOnTheScreen();
});

test('offline, the last known consent stands', async () => {
  phone.consent.requestInfoUpdate.mockRejectedValue(new Error('offline'));
  consent(true);
  await launch();
  await tab('Info');
  expect(banners()).toHaveLength(1);
});

test('where privacy options are required, withdrawing consent there removes the banner', async () => {
  consent(true, 'REQUIRED');
  await launch();
  await tab('Info');
  await pressIcon('Settings');
  consent(false, 'REQUIRED');
  await press('Ad privacy options');
  await pressIcon('Back');
  expect(phone.consent.showPrivacyOptionsForm).toHaveBeenCalled();
  expect(banners()).toHaveLength(0);
});

describe('in production', () => {
  beforeEach(() => {
    consent(true);
    jest.replaceProperty(global, '__DEV__', false);
  });
  afterEach(() => jest.replaceProperty(global, '__DEV__', true));

  test('with no id there are no ads and no consent request', async () => {
    expect(await gatherAdConsent()).toBeNull();
    expect(phone.consent.requestInfoUpdate).not.toHaveBeenCalled();
  });

  test('the unit is the one from the environment', async () => {
    jest.replaceProperty(BANNER_UNITS, Platform.OS, 'ca-app-pub-1111111111111111/2222222222');
    expect(await gatherAdConsent()).toMatchObject({ unitId: 'ca-app-pub-1111111111111111/2222222222' });
  });
});
