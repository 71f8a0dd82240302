import {
  addDays,
  createEmptyCloses,
  getCaracasDay,
  roundMoney,
  roundRate,
  type ClosesBySource,
} from '@morocota/core';
import { SAMPLE_RATES } from '../fakes/sampleRates';
import { getNextWeekday } from './getNextWeekday';

const DAY_COUNT = 370;
const MEAN_DAILY_DEVALUATION = 0.0022;

/** Generates sample closes for the year before `now`. The newest equal SAMPLE_RATES. */
export function generateRateHistory(now: Date): ClosesBySource {
  const today = getCaracasDay(now);
  const lastValueDate = getNextWeekday(today);
  const closes = createEmptyCloses();
  for (let dayOffset = 0; dayOffset < DAY_COUNT; dayOffset++) {
    const trend = Math.exp(
      -MEAN_DAILY_DEVALUATION * dayOffset -
        getOscillation(dayOffset, 0.04, 61) -
        getOscillation(dayOffset, 0.0016, 2.3),
    );
    const valueDate = addDays(lastValueDate, -dayOffset);
    if (getNextWeekday(valueDate) === valueDate) {
      closes.BCV_USD[valueDate] = roundRate(SAMPLE_RATES.BCV_USD * trend);
      closes.BCV_EUR[valueDate] = roundRate(
        SAMPLE_RATES.BCV_EUR * trend * (1 + getNoise(dayOffset, -0.002)),
      );
    }
    closes.P2P_USDT[addDays(today, -dayOffset)] = roundMoney(
      SAMPLE_RATES.P2P_USDT * trend * (1 + getNoise(dayOffset, 0.005)),
    );
  }
  return closes;
}

/** Deterministic, so screenshots repeat, and zero at `dayOffset` 0. */
function getNoise(dayOffset: number, amplitude: number): number {
  return (
    getOscillation(dayOffset, amplitude, 0.6) +
    getOscillation(dayOffset, amplitude * 1.5, 2.9) +
    getOscillation(dayOffset, amplitude * 5, 17)
  );
}

function getOscillation(
  dayOffset: number,
  amplitude: number,
  daysPerRadian: number,
): number {
  return amplitude * Math.sin(dayOffset / daysPerRadian);
}
