const es = {
  title: 'Privacidad y aviso legal',
  tracking: {
    title: 'Sin anuncios ni rastreo',
    body: 'Morocota no tiene publicidad ni herramientas de analítica, y no vende tus datos.',
  },
  account: {
    title: 'Lo que guardamos en tu cuenta',
    body: 'Tu correo, tus datos de pago móvil (banco, cédula o RIF y teléfono), tus cobros con el nombre y el teléfono de cada cliente, tus montos rápidos, tus alertas y un identificador de cada equipo que las recibe. Se guardan en Google Firebase, y ningún otro usuario puede verlos.',
  },
  device: {
    title: 'Lo que queda en tu teléfono',
    body: 'El chat con el asistente y una copia de las tasas y de tus datos, para usarlos sin conexión. Tu rostro y tu huella los verifica el teléfono: Morocota nunca los recibe.',
  },
  assistant: {
    title: 'El asistente',
    body: 'Lo que le escribes se envía a Google Gemini para entenderlo. Puede equivocarse, así que revisa los montos importantes. Es para mayores de 18 años.',
  },
  deletion: {
    title: 'Tú decides',
    body: 'Desde tu perfil puedes cerrar sesión en todos tus equipos, o eliminar tu cuenta con todos sus datos.',
  },
  rates: {
    title: 'Las tasas son de referencia',
    body: 'Vienen de fuentes públicas, el Banco Central de Venezuela y Binance P2P, y pueden tener retraso. Morocota no está afiliada a ninguna de las dos.',
  },
  legal: {
    title: 'No somos un banco ni una casa de cambio',
    body: 'Morocota no compra ni vende divisas, no procesa pagos y no da asesoría financiera. Confirma cada pago en tu banco.',
  },
};

const en: typeof es = {
  title: 'Privacy and legal',
  tracking: {
    title: 'No ads or tracking',
    body: "Morocota has no advertising or analytics tools, and doesn't sell your data.",
  },
  account: {
    title: 'What we store in your account',
    body: "Your e-mail, your Pago Móvil details (bank, ID and phone), your requests with each client's name and phone, your quick amounts, your alerts and an identifier for each device that receives them. They are stored in Google Firebase, and no other user can see them.",
  },
  device: {
    title: 'What stays on your phone',
    body: 'The assistant chat, and a copy of the rates and your data for offline use. Your phone checks your face or fingerprint: Morocota never receives them.',
  },
  assistant: {
    title: 'The assistant',
    body: 'What you write to it is sent to Google Gemini for processing. It can be wrong, so check important amounts. It is for people aged 18 or over.',
  },
  deletion: {
    title: 'You decide',
    body: 'From Profile you can sign out all your devices, or delete your account with all its data.',
  },
  rates: {
    title: 'Rates are for reference only',
    body: 'They come from public sources, the Central Bank of Venezuela and Binance P2P, and may be delayed. Morocota is not affiliated with either.',
  },
  legal: {
    title: 'We are not a bank or an exchange',
    body: "Morocota doesn't trade currency, process payments or give financial advice. Confirm every payment with your bank.",
  },
};

export default { es, en };
