import { enterText, pressButton, pressTab } from './interactions';

/** Opens the Assistant tab and accepts the consent card. */
export async function openChat() {
  await pressTab('Assistant');
  await pressButton("I'm 18 or older and I agree");
}

export async function sendMessage(text: string) {
  await enterText('Message', text);
  await pressButton('Send');
}
