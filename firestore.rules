rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // Sessions and ownership

    // False after "sign out all devices", and once the user document is deleted.
    function hasSession() {
      return request.auth != null
        && get(/databases/$(database)/documents/users/$(request.auth.uid)).data.sessionVersion
          == request.auth.token.sessionVersion;
    }

    function isOwner(userId) {
      return request.auth != null && userId == request.auth.uid && hasSession();
    }

    // For IDs of the form {userId}_{suffix}; also holds for an absent document.
    function isIdOwner(documentId) {
      return isOwner(documentId.split('_')[0]);
    }

    // Field checks

    function hasFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isInstant(value) {
      return value is string && value.matches('\\d{4}-\\d{2}-\\d{2}T\\d{2}:\\d{2}:\\d{2}\\.\\d{3}Z');
    }

    function isPhone(value) {
      return value is string && value.matches('04\\d{9}');
    }

    function isAmount(value) {
      return value is number && value > 0 && value <= 10000000
        && math.abs(value * 100.0 - math.round(value * 100.0)) < 0.00001;
    }

    function isRate(value) {
      return value is number && value > 0 && value <= 1000000;
    }

    // The upper bound is the largest amount times the largest rate.
    function isBsAmount(value) {
      return value is number && value >= 0 && value <= 10000000000000;
    }

    function isRateType(value) {
      return value in ['BCV', 'P2P', 'AVG'];
    }

    // Shared documents, written by the server

    match /rateSummaries/{documentId} {
      allow get: if hasSession();
    }

    match /rateHistory/{year} {
      allow get: if hasSession();
    }

    match /rateSnapshots/{snapshotId} {
      allow read: if hasSession();
    }

    match /config/app {
      allow get: if hasSession();
    }

    // Account

    match /users/{userId} {
      function hasValidPreferences(user) {
        return isRateType(user.defaultRate)
          && user.language in ['es', 'en']
          && (user.onboardedAt == null || isInstant(user.onboardedAt));
      }

      allow get: if isOwner(userId);
      allow update: if isOwner(userId)
        && getChangedFields().hasOnly(['onboardedAt', 'defaultRate', 'language'])
        && hasValidPreferences(request.resource.data);
    }

    match /paymentProfiles/{userId} {
      function isValidProfile(profile) {
        return hasFields(profile, ['userId', 'bankCode', 'bankName', 'idType', 'idNumber', 'phone'])
          && profile.userId == userId
          && profile.bankCode.matches('\\d{4}')
          && isText(profile.bankName, 1, 60)
          && profile.idType in ['V', 'E', 'J']
          && profile.idNumber.matches(profile.idType == 'J' ? '\\d{9}' : '\\d{6,8}')
          && isPhone(profile.phone);
      }

      allow get, delete: if isOwner(userId);
      allow create, update: if isOwner(userId) && isValidProfile(request.resource.data);
    }

    // Twelve slot IDs bound the count. A slot is never overwritten.
    match /quickAmounts/{slotId} {
      function isValidQuickAmount(quickAmount) {
        return hasFields(quickAmount, ['userId', 'amount', 'currency', 'position'])
          && quickAmount.position is int && quickAmount.position >= 0 && quickAmount.position < 12
          && slotId == quickAmount.userId + '_' + string(quickAmount.position)
          && isAmount(quickAmount.amount)
          && quickAmount.currency in ['VES', 'USD', 'EUR', 'USDT'];
      }

      allow get, delete: if isIdOwner(slotId);
      allow list: if isOwner(resource.data.userId);
      allow create: if isOwner(request.resource.data.userId) && isValidQuickAmount(request.resource.data);
    }

    // Payment requests

    match /requests/{requestId} {
      function getQuoteFields() {
        return ['amount', 'currency', 'rateType', 'rateUsed', 'rateValueDate', 'amountBs', 'quotedAt'];
      }

      // Rules use floats, so a tolerance of 0.005 would reject correctly rounded values.
      function hasValidQuote(data) {
        return isAmount(data.amount)
          && data.currency in ['USD', 'EUR', 'USDT']
          && isRateType(data.rateType)
          && !(data.currency == 'EUR' && data.rateType == 'P2P')
          && isRate(data.rateUsed)
          && data.rateValueDate.matches('\\d{4}-\\d{2}-\\d{2}')
          && isInstant(data.quotedAt)
          && isBsAmount(data.amountBs)
          && math.abs(data.amountBs - data.amount * data.rateUsed) <= 0.006 + data.amountBs / 1000000000000000.0;
      }

      function isValidRequest(data) {
        return hasFields(data, getQuoteFields().concat([
            'userId', 'clientLabel', 'clientPhone', 'concept', 'status', 'createdAt', 'paidAt',
            'sentCount', 'lastSentAt', 'payments'
          ]))
          && hasValidQuote(data)
          && isText(data.clientLabel, 1, 60)
          && (data.clientPhone == null || isPhone(data.clientPhone))
          && isText(data.concept, 0, 120)
          && isInstant(data.createdAt)
          && ((data.status == 'pending' && data.paidAt == null) || (data.status == 'paid' && isInstant(data.paidAt)))
          && data.sentCount is int
          && (data.lastSentAt == null || isInstant(data.lastSentAt))
          && data.payments is list && data.payments.size() <= 20;
      }

      function isValidPayment(payment) {
        return hasFields(payment, ['id', 'amountBs', 'rateUsed', 'paidAt', 'reference'])
          && isText(payment.id, 1, 64)
          && isBsAmount(payment.amountBs) && payment.amountBs > 0
          && isRate(payment.rateUsed)
          && isInstant(payment.paidAt)
          && (payment.reference == null || isText(payment.reference, 1, 30));
      }

      // Rules cannot iterate, so a write appends or removes one payment at most.
      function isValidPaymentChange(before, after) {
        return after == before
          || (after.size() == before.size() - 1 && before.hasAll(after)
            && after.toSet().size() == after.size())
          || (after.size() == before.size() + 1 && after.hasAll(before)
            && !(after[before.size()] in before) && isValidPayment(after[before.size()]));
      }

      function isValidTransition(before, after) {
        return !getChangedFields().hasAny(['userId', 'createdAt'])
          && after.sentCount - before.sentCount in [0, 1]
          && (before.status == 'pending' || !getChangedFields().hasAny(getQuoteFields().concat(['payments'])))
          && (before.payments.size() == 0 || after.currency == before.currency)
          && isValidPaymentChange(before.payments, after.payments);
      }

      // An absent request is readable and deletable: another device may have deleted it.
      allow get, delete: if resource == null ? hasSession() : isOwner(resource.data.userId);
      allow list: if isOwner(resource.data.userId);
      allow create: if isOwner(request.resource.data.userId)
        && isValidRequest(request.resource.data)
        && request.resource.data.status == 'pending'
        && request.resource.data.sentCount == 0
        && request.resource.data.payments.size() == 0;
      allow update: if isOwner(resource.data.userId)
        && isValidRequest(request.resource.data)
        && isValidTransition(resource.data, request.resource.data);
    }

    // Alerts

    match /alertSettings/{settingId} {
      function isValidSetting(setting) {
        return hasFields(setting, ['userId', 'source', 'enabled', 'thresholdPct', 'dailySummary'])
          && setting.source in ['BCV_USD', 'BCV_EUR', 'P2P_USDT', 'AVG']
          && settingId == setting.userId + '_' + setting.source
          && setting.enabled is bool
          && setting.dailySummary is bool
          && setting.thresholdPct is number && setting.thresholdPct >= 0.5 && setting.thresholdPct <= 20;
      }

      allow get: if isIdOwner(settingId);
      allow list: if isOwner(resource.data.userId);
      allow create, update: if isOwner(request.resource.data.userId) && isValidSetting(request.resource.data);
    }

    match /pushTokens/{tokenId} {
      function isValidToken(pushToken) {
        return hasFields(pushToken, ['userId', 'token', 'createdAt'])
          && isText(pushToken.token, 1, 64)
          && tokenId == pushToken.userId + '_' + pushToken.token
          && isInstant(pushToken.createdAt);
      }

      allow get, delete: if isIdOwner(tokenId);
      allow list: if isOwner(resource.data.userId);
      allow create, update: if isOwner(request.resource.data.userId) && isValidToken(request.resource.data);
    }

    match /alertStates/{stateId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /notifications/{notificationId} {
      allow read: if isOwner(resource.data.userId);
    }

    // Outbox receipts. A receipt cannot be updated, so a replayed batch fails whole.
    match /appliedMutations/{receiptId} {
      allow get: if isIdOwner(receiptId);
      allow create: if isIdOwner(receiptId)
        && hasFields(request.resource.data, ['userId', 'expiresAt'])
        && request.resource.data.userId == request.auth.uid
        && request.resource.data.expiresAt is timestamp;
    }
  }
}
