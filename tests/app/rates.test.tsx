import {
  DAY_MS,
  groupClosesBySource,
  HOUR_MS,
  listCloses,
  MINUTE_MS,
} from '@morocota/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  REFERENCE_NOW,
  REFERENCE_RATES,
} from '../../dev/browser/referenceRates';
import { createSnapshots } from '../../dev/seed/rateFixtures';
import { pressButton, waitUntilAbsent } from '../support/interactions';
import { createDevice, launchApp } from '../support/launchApp';
import { setRates } from '../support/server';

const FRIDAY_EVENING = '2026-12-18T23:00:00Z';
const FRIDAY_RATES = {
  snapshots: [
    ...createSnapshots({ BCV_USD: 940.7704, P2P_USDT: 1100 }, FRIDAY_EVENING),
    ...createSnapshots({ BCV_USD: 947.4028 }, FRIDAY_EVENING, '2026-12-21'),
  ],
};

const getCard = name => screen.getByRole('button', { name });
const countRateReads = app => app.network.getRequests('rateSummaries').length;

async function launchWithRates(settings = {}) {
  const app = await launchApp(settings);
  await screen.findByText('BCV dollar');
  return app;
}

async function findWhatsAppText({ sharing }) {
  await waitFor(() => expect(sharing.getOpenedUrls()).toHaveLength(1));
  return decodeURIComponent(sharing.getOpenedUrls()[0].split('?text=')[1]);
}

function pullToRefresh() {
  return act(async () =>
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'),
  );
}

describe('cards', () => {
  test('a card shows the change since the previous close', async () => {
    await launchWithRates({ now: REFERENCE_NOW, rates: REFERENCE_RATES });

    expect(getCard('BCV dollar')).toHaveTextContent(/▲ 0.41%950,77 Bs/);
    expect(getCard('USDT P2P')).toHaveTextContent(/▼ 0.62%1.117,28 Bs/);
  });

  test('a published rate is shown as the next one', async () => {
    await launchWithRates({ now: FRIDAY_EVENING, rates: FRIDAY_RATES });

    expect(getCard('BCV dollar')).toHaveTextContent(
      /940,77 Bs.*From tomorrow947,40 Bs/,
    );
  });

  test.each([true, false])(
    'the next rate takes effect at Caracas midnight when isOnline is %s',
    async isOnline => {
      const app = await launchWithRates({
        now: FRIDAY_EVENING,
        rates: FRIDAY_RATES,
      });
      await app.setIsOnline(isOnline);
      await app.advanceClock(5 * HOUR_MS - MINUTE_MS);
      expect(getCard('BCV dollar')).toHaveTextContent(/940,77 Bs/);

      await app.advanceClock(MINUTE_MS);

      expect(getCard('BCV dollar')).toHaveTextContent(
        /947,40 BsValue date Mon, Dec 21/,
      );
      expect(screen.queryByText('From tomorrow')).toBeNull();
    },
  );

  test('a source unconfirmed for over 24 hours makes its card and the average stale', async () => {
    const dayAgo = new Date(Date.parse(FRIDAY_EVENING) - DAY_MS - MINUTE_MS);
    const snapshots = [
      ...createSnapshots({ BCV_USD: 940.7704 }, FRIDAY_EVENING),
      ...createSnapshots({ P2P_USDT: 1100 }, dayAgo),
    ];
    await launchWithRates({ now: FRIDAY_EVENING, rates: { snapshots } });

    expect(getCard('USDT P2P')).toHaveTextContent(/StaleYesterday, 6:59 PM/);
    expect(getCard('Average')).toHaveTextContent(/Stale/);
    expect(getCard('BCV dollar')).not.toHaveTextContent(/Stale/);
  });

  test('a source without a snapshot does not hide the others', async () => {
    await launchWithRates({ now: FRIDAY_EVENING, rates: FRIDAY_RATES });

    expect(screen.getAllByText('Not available right now.')).toHaveLength(1);
    expect(getCard('USDT P2P')).toHaveTextContent(/1.100,00 Bs/);
  });
});

describe('five-minute rule', () => {
  test('a pull within five minutes reads nothing and says so', async () => {
    const app = await launchWithRates();
    await app.advanceClock(4 * MINUTE_MS);

    await pullToRefresh();

    expect(await screen.findByText('Rates are up to date')).toBeOnTheScreen();
    expect(countRateReads(app)).toBe(1);
  });

  test('the rates refresh by themselves after five minutes', async () => {
    const app = await launchWithRates();
    await setRates({ BCV_USD: 37 });

    await app.advanceClock(5 * MINUTE_MS);

    expect(await screen.findByText('37,00 Bs')).toBeOnTheScreen();
    expect(countRateReads(app)).toBe(2);
  });

  test('a failed fetch does not start the five minutes', async () => {
    const app = await launchWithRates();
    const restoreNetwork = app.network.intercept('rateSummaries', 'fail');
    await app.advanceClock(5 * MINUTE_MS);
    await screen.findByText('Offline.');
    restoreNetwork();
    await setRates({ BCV_USD: 37 });

    await pullToRefresh();

    expect(await screen.findByText('37,00 Bs')).toBeOnTheScreen();
    await waitUntilAbsent('Offline.');
  });
});

describe('launch', () => {
  test('cached rates show while no request is answered and the ID token is expired', async () => {
    const app = await launchWithRates();
    await app.terminate();
    const keys = await app.storage.getAllKeys();
    const authKey = keys.find(key => key.startsWith('firebase:authUser'));
    const authUser = JSON.parse(await app.storage.getItem(authKey));
    authUser.stsTokenManager.expirationTime = 1;
    await app.storage.setItem(authKey, JSON.stringify(authUser));
    await app.advanceClock(2 * HOUR_MS);
    app.network.intercept('', 'hang');

    await app.launch();

    // Shorter than any request timeout, so a launch that waits for one fails.
    expect(
      await screen.findByText('36,50 Bs', {}, { timeout: 3000 }),
    ).toBeOnTheScreen();
    await waitFor(() =>
      expect(app.network.getRequests('securetoken')).not.toEqual([]),
    );
  });

  test('without a cache or a connection, the rates are unavailable until a retry', async () => {
    const app = await createDevice();
    const restoreNetwork = app.network.intercept('rateSummaries', 'fail');
    await app.launch();
    await screen.findByText('Rates unavailable');
    restoreNetwork();

    await pressButton('Try again');

    expect(await screen.findByText('36,50 Bs')).toBeOnTheScreen();
  });

  test('a full summary costs one read of at most 8 kB', async () => {
    const values = {
      BCV_USD: 48950.77041234,
      BCV_EUR: 53009.71821234,
      P2P_USDT: 58117.28,
    };
    const history = groupClosesBySource(
      listCloses(REFERENCE_RATES.history).map(close => ({
        ...close,
        valueBs: values[close.source],
      })),
    );
    const snapshots = ['2027-01-13', '2027-01-14'].flatMap(valueDate =>
      createSnapshots(values, REFERENCE_NOW, valueDate),
    );
    const app = await launchWithRates({
      now: REFERENCE_NOW,
      rates: { snapshots, history },
    });

    const reads = app.network.getRequests('/documents/rate');

    expect(reads).toHaveLength(1);
    expect(JSON.parse(reads[0].body).documents).toHaveLength(1);
    expect(Buffer.byteLength(reads[0].response.body)).toBeLessThanOrEqual(8000);
  });
});

describe('shortcuts', () => {
  test("today's rates are shared as one message", async () => {
    const app = await launchWithRates({
      now: REFERENCE_NOW,
      rates: REFERENCE_RATES,
    });

    await pressButton("Share today's rates");

    expect(await findWhatsAppText(app)).toBe(
      [
        'Rates for Thursday, January 14',
        '',
        'BCV dollar: 950,7704 Bs (14/01)',
        'BCV euro: 1.009,7182 Bs (14/01)',
        'USDT P2P: 1.117,28 Bs (14/01)',
        'Average: 1.034,0252 Bs (14/01)',
        'Gap: 166,51 Bs (17.51%)',
        '',
        'From tomorrow, BCV dollar: 952,3126 Bs (15/01)',
        'From tomorrow, BCV euro: 1.011,9043 Bs (15/01)',
        '',
        'For reference only. Via Morocota.',
      ].join('\n'),
    );
  });

  test('a shared rate that is stale says so', async () => {
    const app = await launchWithRates({
      now: '2026-12-22T10:00:00Z',
      rates: FRIDAY_RATES,
    });

    await pressButton("Share today's rates");

    expect(await findWhatsAppText(app)).toContain(
      'BCV dollar: 947,4028 Bs (21/12, stale)',
    );
  });

  test.each([
    ['Calculate', 'Calculator'],
    ['Request', 'New request'],
  ])('%s opens %s', async (buttonName, expectedHeading) => {
    await launchWithRates();

    await pressButton(buttonName);

    expect(
      await screen.findByRole('heading', { name: expectedHeading }),
    ).toBeOnTheScreen();
  });
});
