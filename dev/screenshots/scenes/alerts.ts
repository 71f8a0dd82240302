import {
  getCurrentRates,
  getWatchedRate,
  type AlertNotification,
  type Rate,
  type RateKey,
} from '@morocota/core';
import {
  formatDailySummary,
  formatRateAlert,
} from '../../../functions/src/alerts/notificationText';
import type { Phone } from '../../browser/openPhone';
import { REFERENCE_NOW, REFERENCE_RATES } from '../../browser/referenceRates';
import { SAMPLE_RATES } from '../../fakes/sampleRates';
import {
  replaceDocuments,
  type DocumentsByPath,
} from '../../network/firestoreJson';
import {
  createAlertDocuments,
  type AlertSeed,
} from '../../seed/createAlertDocuments';
import { createSnapshots } from '../../seed/rateFixtures';
import { PROJECT_ID } from '../../settings';
import type { Scene } from '../scene';

const TODAY_RATES = { snapshots: createSnapshots(SAMPLE_RATES, REFERENCE_NOW) };
const DOLLAR_ALERT: AlertSeed = {
  source: 'BCV_USD',
  baseline: SAMPLE_RATES.BCV_USD,
  dailySummary: true,
};

/** A `runQuery` response is a `batchGet` response with `document` for `found`. */
function encodeQueryResponse(documents: DocumentsByPath): string {
  const absentResults = Object.keys(documents).map(path => ({
    missing: `projects/${PROJECT_ID}/databases/(default)/documents/${path}`,
    readTime: REFERENCE_NOW,
  }));
  return replaceDocuments(JSON.stringify(absentResults), documents).replaceAll(
    '"found":',
    '"document":',
  );
}

/** Stubs the states: the server's follow the emulator's rates, not the scene's. */
function seedAlerts(...seeds: AlertSeed[]): Pick<Scene, 'account' | 'prepare'> {
  return {
    account: { getDocuments: userId => createAlertDocuments(userId, seeds) },
    prepare: ({ network, account }) => {
      const states = Object.entries(
        createAlertDocuments(account.userId, seeds),
      ).filter(([path]) => path.startsWith('alertStates/'));
      network.intercept('alertStates', {
        status: 200,
        body: encodeQueryResponse(Object.fromEntries(states)),
      });
    },
  };
}

function createNotifications(
  userId: string,
): Record<string, AlertNotification> {
  const { snapshots } = REFERENCE_RATES;
  const now = new Date(REFERENCE_NOW);
  const rates = Object.values(getCurrentRates(snapshots, now)) as Rate[];
  const createAlert = (rateKey: RateKey, baseline: number) => {
    const rate = getWatchedRate(snapshots, rateKey, now)!;
    return {
      topic: rateKey,
      move: { baseline, value: rate.value },
      createdAt: rate.fetchedAt,
      ...formatRateAlert(rate, baseline, 'es'),
    };
  };
  const summary = {
    topic: 'DAILY_SUMMARY' as const,
    move: null,
    createdAt: '2027-01-14T13:00:00.000Z',
    ...formatDailySummary(rates, '2027-01-14', 'es'),
  };
  return Object.fromEntries(
    [
      createAlert('BCV_USD', 940.7704),
      createAlert('P2P_USDT', 1142.5),
      summary,
    ].map(notification => {
      const id = `${userId}_${notification.topic}`;
      return [
        `notifications/${id}`,
        { ...notification, id, userId, tokens: [] },
      ];
    }),
  );
}

async function openAlerts({ page, waitUntilIdle }: Phone): Promise<void> {
  await page.getByRole('button', { name: /^Alert(a)?s$/ }).click();
  await waitUntilIdle();
}

async function openRecentAlerts(phone: Phone): Promise<void> {
  await openAlerts(phone);
  await phone.page.mouse.move(160, 300);
  await phone.page.mouse.wheel(0, 5000);
}

export const scenes: Scene[] = [
  { name: 'off', run: openAlerts },
  {
    name: 'on',
    rates: TODAY_RATES,
    ...seedAlerts(DOLLAR_ALERT),
    run: openAlerts,
  },
  {
    name: 'cooldown-english',
    language: 'en',
    ...seedAlerts(
      {
        source: 'BCV_USD',
        baseline: 952.3126,
        cooldownEndsAt: '2027-01-15T03:40:00.000Z',
      },
      { source: 'P2P_USDT', baseline: 1120.5, thresholdPct: 0.5 },
    ),
    run: openAlerts,
  },
  {
    name: 'stale-large-rates',
    rates: {
      snapshots: createSnapshots(
        { BCV_USD: 95077.04, BCV_EUR: 99971.82, P2P_USDT: 99728 },
        '2027-01-12T21:40:00.000Z',
      ),
    },
    ...seedAlerts({
      source: 'BCV_USD',
      baseline: 91234.5678,
      thresholdPct: 20,
    }),
    run: openAlerts,
  },
  {
    name: 'no-rates',
    rates: { snapshots: [] },
    ...seedAlerts({ source: 'BCV_USD', baseline: null }),
    run: openAlerts,
  },
  {
    name: 'permission-denied',
    rates: TODAY_RATES,
    ...seedAlerts(DOLLAR_ALERT),
    run: async phone => {
      await phone.page.evaluate(() =>
        window.fakes.push.setPermission('denied'),
      );
      await openAlerts(phone);
    },
  },
  {
    name: 'offline',
    rates: TODAY_RATES,
    run: async phone => {
      await openAlerts(phone);
      await phone.setIsOnline(false);
      await phone.page
        .getByRole('switch', { name: 'Alerta de Euro BCV' })
        .click();
    },
  },
  {
    name: 'save-failed',
    run: async phone => {
      await openAlerts(phone);
      phone.network.intercept('documents/alertSettings/', 'deny');
      await phone.page
        .getByRole('switch', { name: 'Alerta de Euro BCV' })
        .click();
    },
  },
  {
    name: 'loading',
    prepare: ({ network }) => network.intercept('alertSettings', 'hang'),
    run: openAlerts,
  },
  {
    name: 'load-failed',
    prepare: ({ network }) => network.intercept('alertSettings', 'fail'),
    run: openAlerts,
  },
  {
    name: 'recent',
    account: { getDocuments: createNotifications },
    run: openRecentAlerts,
  },
  { name: 'recent-empty', run: openRecentAlerts },
  {
    name: 'recent-loading',
    prepare: ({ network }) => network.intercept('notifications', 'hang'),
    run: openRecentAlerts,
  },
  {
    name: 'recent-failed',
    prepare: ({ network }) => network.intercept('notifications', 'fail'),
    run: openRecentAlerts,
  },
];
