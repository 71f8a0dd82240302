import { clickTab } from '../../dev/browser/clickControl';
import { dragAcross } from '../../dev/browser/dragAcross';
import { setUpPhoneHost } from './setUpPhoneHost';

const { openTestPhone } = setUpPhoneHost();

const REQUEST = { clientLabel: 'Ana', amount: 20, rateUsed: 36.5 };
const MAX_MOUNTED_ROW_COUNT = 80;

async function openList(requests) {
  const phone = await openTestPhone({ language: 'en', account: { requests } });
  await phone.launchApp();
  await clickTab(phone.page, 'Requests');
  return phone;
}

async function swipeRow(page, startFraction, endFraction) {
  const row = page.getByRole('button', { name: /^Ana,/ });
  const liftFinger = await dragAcross(row, startFraction, endFraction);
  await liftFinger();
}

async function readStatus({ firestore, account, waitUntilIdle }) {
  await waitUntilIdle();
  return (await firestore.doc(`requests/${account.requestIds[0]}`).get()).get(
    'status',
  );
}

test('a swipe to the right marks the request paid', async () => {
  const phone = await openList([REQUEST]);

  await swipeRow(phone.page, 0.1, 0.8);

  await phone.page.getByText('Nobody owes you').waitFor();
  expect(await readStatus(phone)).toBe('paid');
});

test('a swipe to the left asks before deleting', async () => {
  const phone = await openList([REQUEST]);

  await swipeRow(phone.page, 0.9, 0.2);

  await phone.page.getByText('Delete this request?').waitFor();
  expect(await readStatus(phone)).toBe('pending');
});

test('a short swipe changes nothing', async () => {
  const phone = await openList([REQUEST]);

  await swipeRow(phone.page, 0.1, 0.2);

  expect(await readStatus(phone)).toBe('pending');
});

test('with 5,000 requests, 500 pending, scrolling mounts a bounded number of rows', async () => {
  const pendingRequests = Array.from({ length: 500 }, (_, index) => ({
    ...REQUEST,
    clientLabel: `Client ${index}`,
    createdAt: new Date(Date.UTC(2027, 0, 14) - index * 1000).toISOString(),
  }));
  const paidRequests = Array(4500).fill({
    ...REQUEST,
    paidAt: '2026-06-01T14:00:00.000Z',
  });
  const { page } = await openList([...pendingRequests, ...paidRequests]);
  await page.getByText('10.000,00 USD · 500 pending').waitFor();
  const rows = page.locator('[aria-label^="Client "]');
  const rowCounts = [];

  await rows.first().hover();
  while ((await page.getByText('Client 200', { exact: true }).count()) === 0) {
    await page.mouse.wheel(0, 600);
    await page.evaluate(() => new Promise(requestAnimationFrame));
    rowCounts.push(await rows.count());
  }

  expect(Math.max(...rowCounts)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  expect(rowCounts).not.toEqual([]);
});
