import {
  createSentenceReply,
  getCurrentRates,
  resolveAction,
  type AssistantResponse,
} from '@morocota/core';
import type { Phone } from '../../browser/openPhone';
import { REFERENCE_NOW, REFERENCE_RATES } from '../../browser/referenceRates';
import { extractFakeAction } from '../../fakes/extractFakeAction';
import { createSnapshots, type RateFixture } from '../../seed/rateFixtures';
import type { Scene } from '../scene';

const DRAFT_TEXT = 'cóbrale 20 verdes a Carlos por el corte';
const LONG_DRAFT_TEXT =
  'cóbrale 10.000.000 dólares a Inversiones y Distribuciones Hermanos Fernández del Este ' +
  'por mantenimiento trimestral de los aires acondicionados de las tres sedes 0414-1234567';
const STALE_RATES: RateFixture = {
  snapshots: createSnapshots(
    { BCV_USD: 940.5, BCV_EUR: 1001.25, P2P_USDT: 1110 },
    '2027-01-11T14:00:00Z',
  ),
};
const LATER_RATES: RateFixture = {
  snapshots: createSnapshots({ BCV_USD: 961.25 }, REFERENCE_NOW),
};

/** The emulator's rates are shared, so replies are computed here from `rates`. */
function createResponse(
  text: string,
  rates: RateFixture = REFERENCE_RATES,
): AssistantResponse {
  const now = new Date(REFERENCE_NOW);
  const action = extractFakeAction(text, null);
  const reply = resolveAction(action, {
    rates: getCurrentRates(rates.snapshots, now),
    defaultRate: 'BCV',
    now,
  });
  return { reply, action, remainingMessageCount: 20 };
}

function pressButton({ page }: Phone, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

function openTab({ page }: Phone): Promise<void> {
  return page.getByRole('tab', { name: /Asistente|Assistant/ }).click();
}

async function openChat(phone: Phone): Promise<void> {
  await openTab(phone);
  await pressButton(phone, /18/);
}

function enterMessage({ page }: Phone, text: string): Promise<void> {
  return page.getByRole('textbox', { name: /Mensaje|Message/ }).fill(text);
}

async function sendMessage(phone: Phone, text: string): Promise<void> {
  await enterMessage(phone, text);
  await pressButton(phone, /^(Enviar|Send)$/);
  await phone.waitUntilIdle();
}

async function exchangeMessage(
  phone: Phone,
  text: string,
  response: AssistantResponse = createResponse(text),
): Promise<void> {
  phone.network.stubCallable('assistantReply', response);
  await sendMessage(phone, text);
}

/** Opens the chat, exchanges `texts`, then runs `finish`. */
function createChatScene(
  settings: Scene,
  texts: string[],
  finish?: Scene['run'],
): Scene {
  return {
    ...settings,
    run: async phone => {
      await openChat(phone);
      for (const text of texts) {
        await exchangeMessage(
          phone,
          text,
          createResponse(text, settings.rates),
        );
      }
      await finish?.(phone);
    },
  };
}

function createQuotaScene(name: string, remainingMessageCount: number): Scene {
  return createChatScene({ name }, [], phone =>
    exchangeMessage(phone, 'euro', {
      ...createResponse('euro'),
      remainingMessageCount,
    }),
  );
}

export const scenes: Scene[] = [
  { name: 'consent', run: openTab },
  createChatScene({ name: 'empty' }, []),
  createChatScene({ name: 'draft' }, ['¿cuánto son 50 euros?', DRAFT_TEXT]),
  createChatScene({ name: 'english', language: 'en' }, [
    '10.000 bs in dollars',
    'charge 20 dollars to the barber client for a haircut',
  ]),
  createChatScene({ name: 'rates' }, [
    '¿a cuánto está el dólar?',
    'Tasa de hoy',
  ]),
  createChatScene({ name: 'gap' }, ['Brecha']),
  createChatScene({ name: 'sentences' }, [
    'Crear un cobro',
    '50.000.000 dólares',
    'Luis me abonó 5',
    'hola',
  ]),
  createChatScene({ name: 'long' }, ['10.000.000 euros', LONG_DRAFT_TEXT]),
  createChatScene({ name: 'stale', rates: STALE_RATES }, [
    'usdt',
    '50 euros',
    DRAFT_TEXT,
  ]),
  createChatScene({ name: 'rates-unavailable', rates: { snapshots: [] } }, [
    '20 dólares',
  ]),
  createChatScene({ name: 'requoted', rates: LATER_RATES }, [], phone =>
    exchangeMessage(phone, DRAFT_TEXT),
  ),
  createChatScene({ name: 'saving' }, [DRAFT_TEXT], phone => {
    phone.network.intercept(':commit', 'hang');
    return pressButton(phone, 'Confirmar');
  }),
  createChatScene({ name: 'saved' }, [DRAFT_TEXT], phone =>
    pressButton(phone, 'Confirmar'),
  ),
  createChatScene({ name: 'save-rejected' }, [DRAFT_TEXT], phone => {
    phone.network.intercept(':commit', 'deny');
    return pressButton(phone, 'Confirmar');
  }),
  createChatScene({ name: 'rejected-later' }, [DRAFT_TEXT], async phone => {
    await phone.setIsOnline(false);
    await pressButton(phone, 'Confirmar');
    phone.network.intercept(':commit', 'deny');
    await phone.page.getByText(/^Cobro guardado/).waitFor();
    await phone.page.getByText(/^Cobro guardado/).waitFor({ state: 'hidden' });
    await phone.setIsOnline(true);
  }),
  createChatScene({ name: 'deleted' }, [DRAFT_TEXT], async phone => {
    await pressButton(phone, 'Confirmar');
    await phone.waitUntilIdle();
    const requests = await phone.firestore
      .collection('requests')
      .where('userId', '==', phone.account.userId)
      .get();
    await Promise.all(requests.docs.map(({ ref }) => ref.delete()));
    await phone.terminateApp();
    await phone.launchApp();
    await openTab(phone);
  }),
  createChatScene({ name: 'typing' }, ['50 euros'], phone => {
    phone.network.intercept('assistantReply', 'hang');
    return sendMessage(phone, '¿y en dólares?');
  }),
  createChatScene({ name: 'not-sent' }, ['50 euros'], phone => {
    phone.network.intercept('assistantReply', 'fail');
    return sendMessage(phone, DRAFT_TEXT);
  }),
  createChatScene({ name: 'fallback' }, [], phone =>
    exchangeMessage(phone, DRAFT_TEXT, {
      reply: createSentenceReply('model_failure'),
      action: null,
      remainingMessageCount: 20,
    }),
  ),
  createChatScene({ name: 'offline' }, ['50 euros'], async phone => {
    await phone.setIsOnline(false);
    await sendMessage(phone, DRAFT_TEXT);
  }),
  createChatScene({ name: 'too-long' }, ['50 euros'], phone =>
    enterMessage(phone, LONG_DRAFT_TEXT.repeat(3)),
  ),
  createQuotaScene('near-limit', 3),
  createQuotaScene('limit', 0),
];
