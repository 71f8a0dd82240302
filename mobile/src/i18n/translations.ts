import type { Language } from '@morocota/core';
import account from './catalogs/account';
import alerts from './catalogs/alerts';
import assistant from './catalogs/assistant';
import calculator from './catalogs/calculator';
import common from './catalogs/common';
import history from './catalogs/history';
import lock from './catalogs/lock';
import paymentProfile from './catalogs/paymentProfile';
import rates from './catalogs/rates';
import requests from './catalogs/requests';
import signIn from './catalogs/signIn';
import validation from './catalogs/validation';

export function getTranslations(language: Language) {
  return {
    account: account[language],
    alerts: alerts[language],
    assistant: assistant[language],
    calculator: calculator[language],
    common: common[language],
    history: history[language],
    lock: lock[language],
    paymentProfile: paymentProfile[language],
    rates: rates[language],
    requests: requests[language],
    signIn: signIn[language],
    validation: validation[language],
  };
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof getTranslations> };
  }
}
