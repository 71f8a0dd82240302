import {
  createDefaultAlertSetting,
  getAlertId,
  type AlertSetting,
  type RateKey,
} from '@morocota/core';
import { useState } from 'react';
import { useOutbox, useOutboxEntries } from '../useOutbox';
import { useUserId } from '../useUserId';

type SettingChanges = Partial<Omit<AlertSetting, 'userId' | 'source'>>;

type AlertEditor = {
  /** Returns the stored setting of `source`, or its default. */
  getSetting: (source: RateKey) => AlertSetting;
  changeSetting: (source: RateKey, changes: SettingChanges) => Promise<void>;
  /** A change could not be stored, or the server rejected it. */
  hasSaveError: boolean;
  dismissSaveError: () => void;
};

const COLLECTION = 'alertSettings';

export function useAlertEditor(settings: AlertSetting[]): AlertEditor {
  const userId = useUserId();
  const { enqueue, discard } = useOutbox();
  const entries = useOutboxEntries();
  const [hasStorageError, setHasStorageError] = useState(false);
  const rejectedEntries = entries.filter(
    ({ mutation, rejection }) =>
      mutation.collection === COLLECTION && rejection !== null,
  );

  function findSetting(source: RateKey): AlertSetting | undefined {
    return settings.find(setting => setting.source === source);
  }

  function getSetting(source: RateKey): AlertSetting {
    return findSetting(source) ?? createDefaultAlertSetting(userId, source);
  }

  function dismissSaveError(): void {
    setHasStorageError(false);
    rejectedEntries.forEach(({ id }) =>
      discard(id).catch(() => setHasStorageError(true)),
    );
  }

  async function changeSetting(
    source: RateKey,
    changes: SettingChanges,
  ): Promise<void> {
    const target = {
      collection: COLLECTION,
      documentId: getAlertId(userId, source),
    };
    dismissSaveError();
    await enqueue(
      findSetting(source) === undefined
        ? {
            ...target,
            type: 'set',
            fields: { ...getSetting(source), ...changes },
          }
        : { ...target, type: 'update', fields: changes },
    ).catch(() => setHasStorageError(true));
  }

  return {
    getSetting,
    changeSetting,
    hasSaveError: hasStorageError || rejectedEntries.length > 0,
    dismissSaveError,
  };
}
