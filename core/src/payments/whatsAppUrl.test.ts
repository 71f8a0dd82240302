import { createWhatsAppUrl } from './whatsAppUrl';

const getText = url => new URL(url).searchParams.get('text');

test('a phone is converted to the +58 form', () => {
  expect(createWhatsAppUrl('Hola', '04141234567')).toBe(
    'https://wa.me/584141234567?text=Hola',
  );
});

test('without a phone the link opens the chat picker', () => {
  expect(createWhatsAppUrl('Hola', null)).toBe('https://wa.me/?text=Hola');
});

test.each(['corte & barba #2', '100% + IVA?', 'año\nnuevo', 'uñas 💅'])(
  '%j arrives whole',
  text => {
    expect(getText(createWhatsAppUrl(text, null))).toBe(text);
  },
);

test('a lone surrogate becomes the replacement character', () => {
  expect(getText(createWhatsAppUrl('a\uD83D', null))).toBe('a\uFFFD');
});
