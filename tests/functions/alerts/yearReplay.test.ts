import { addDays, getCaracasDay, HOUR_MS, RATE_KEYS } from '@morocota/core';
import { generateRateHistory } from '../../../dev/seed/generateRateHistory';
import { setUpAlertServer, START_TIME } from './setUpAlertServer';

const THRESHOLDS_PCT = [0.5, 1, 2.5, 5, 20];
const REPLAY_TIMEOUT_MS = 600_000;

const server = setUpAlertServer();

/**
 * One update a day at 17:00, after BCV has published. Every fifth day, P2P also
 * rises 3% at 19:00 (within the cooldown) and at 23:00 holds or reverses it.
 */
function generateUpdates() {
  const closes = generateRateHistory(new Date(START_TIME));
  const valueDates = Object.keys(closes.BCV_USD).sort();
  const firstDay = addDays(getCaracasDay(START_TIME), -365);

  return Array.from({ length: 365 }, (_, dayIndex) => {
    const day = addDays(firstDay, dayIndex);
    const effectiveDate = valueDates.find(valueDate => valueDate >= day);
    const nextDate = valueDates.find(valueDate => valueDate > day);
    const createUpdate = (hour, p2pValue) => ({
      time: new Date(`${day}T${hour}:00:00-04:00`),
      entries: [
        ['BCV_USD', closes.BCV_USD[effectiveDate], effectiveDate],
        ['BCV_USD', closes.BCV_USD[nextDate], nextDate],
        ['BCV_EUR', closes.BCV_EUR[effectiveDate], effectiveDate],
        ['BCV_EUR', closes.BCV_EUR[nextDate], nextDate],
        ['P2P_USDT', p2pValue],
      ],
      units: {
        BCV_USD: toUnits(closes.BCV_USD[nextDate]),
        BCV_EUR: toUnits(closes.BCV_EUR[nextDate]),
        P2P_USDT: toUnits(p2pValue),
        AVG: Math.ceil(
          (toUnits(closes.BCV_USD[effectiveDate]) + toUnits(p2pValue)) / 2,
        ),
      },
    });
    const close = closes.P2P_USDT[day];
    const peak = Math.round(close * 103) / 100;
    return dayIndex % 5 === 0
      ? [
          createUpdate(17, close),
          createUpdate(19, peak),
          createUpdate(23, dayIndex % 10 === 0 ? peak : close),
        ]
      : [createUpdate(17, close)];
  }).flat();
}

/** Converts a rate to an integer in units of 0.0001 Bs. */
function toUnits(valueBs) {
  return Math.round(valueBs * 10_000);
}

/** The specification's rule in integers, sharing no code with the server. */
function runReferenceLoop([firstUpdate, ...updates], rateKey, thresholdPct) {
  const alerts = [];
  let lastValue = firstUpdate.units[rateKey];
  let lastTimeMs = -Infinity;
  for (const { time, units } of updates) {
    const value = units[rateKey];
    const hasMoved =
      Math.abs(value - lastValue) * 100 >= thresholdPct * lastValue;
    if (hasMoved && time.getTime() - lastTimeMs >= 6 * HOUR_MS) {
      alerts.push(
        `at${thresholdPct} ${rateKey} ${time.toISOString()} ${value}`,
      );
      lastValue = value;
      lastTimeMs = time.getTime();
    }
  }
  return alerts;
}

test(
  'a year of rates gives the same alerts as a plain reference loop',
  async () => {
    const updates = generateUpdates();
    const expectedAlerts = [];
    server.clock.setNow(updates[0].time);
    await server.storeRates(...updates[0].entries);
    for (const thresholdPct of THRESHOLDS_PCT) {
      const userId = `at${thresholdPct}`;
      await server.createUser(userId);
      for (const rateKey of RATE_KEYS) {
        await server.saveSetting(userId, rateKey, {
          enabled: true,
          thresholdPct,
        });
        expectedAlerts.push(
          ...runReferenceLoop(updates, rateKey, thresholdPct),
        );
      }
    }

    for (const { time, entries } of updates.slice(1)) {
      server.clock.setNow(time);
      await server.updateRates(...entries);
    }

    const alerts = (await server.listDocuments('notifications')).map(
      ({ userId, topic, createdAt, move }) =>
        `${userId} ${topic} ${createdAt} ${toUnits(move.value)}`,
    );
    expect(expectedAlerts.length).toBeGreaterThan(1000);
    expect(alerts.sort()).toEqual(expectedAlerts.sort());
  },
  REPLAY_TIMEOUT_MS,
);
