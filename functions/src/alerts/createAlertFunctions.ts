import { RATE_SUMMARY_PATH } from '@morocota/core';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import type { ServerDependencies } from '../serverDependencies';
import { checkRateAlerts } from './checkRateAlerts';
import { createInboxSender } from './createInboxSender';
import { sendDailySummaries } from './sendDailySummaries';
import { syncAlertState } from './syncAlertState';
import { syncPushToken } from './syncPushToken';

// The phone's inbox query overlaps its cursor by more than this.
const SEND_TIMEOUT_SECONDS = 540;

export function createAlertFunctions({
  firestore,
  getNow,
  region,
}: ServerDependencies) {
  const dependencies = {
    firestore,
    getNow,
    pushSender: createInboxSender(firestore),
  };
  const sendOptions = {
    region,
    timeoutSeconds: SEND_TIMEOUT_SECONDS,
    memory: '512MiB',
  } as const;

  return {
    syncAlertState: onDocumentWritten(
      { region, document: 'alertSettings/{alertId}', retry: true },
      event => syncAlertState(dependencies, event.params.alertId),
    ),
    syncPushToken: onDocumentWritten(
      { region, document: 'pushTokens/{tokenId}', retry: true },
      event => syncPushToken(dependencies, event.params.tokenId),
    ),
    // Every successful fetch rewrites this document, even with equal values,
    // which is what fires an alert whose cooldown has just ended.
    checkRateAlerts: onDocumentWritten(
      { ...sendOptions, document: RATE_SUMMARY_PATH },
      () => checkRateAlerts(dependencies),
    ),
    sendDailySummaries: onSchedule(
      {
        ...sendOptions,
        schedule: '0 9 * * *',
        timeZone: 'America/Caracas',
        retryCount: 3,
        minBackoffSeconds: 60,
      },
      () => sendDailySummaries(dependencies),
    ),
  };
}
