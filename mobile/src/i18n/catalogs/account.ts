import privacy from './privacy';

const es = {
  welcome: {
    title: 'Te damos la bienvenida',
    introduction: 'Dos pasos para empezar con buen pie.',
    alertsTitle: 'Activar alertas',
    alertsDescription: 'Entérate cuando el dólar se mueva.',
    requestTitle: 'Crear mi primer cobro',
    requestDescription: 'Envíalo por WhatsApp con tu pago móvil.',
    skip: 'Ahora no',
  },
  update: {
    title: 'Nueva versión disponible',
    required: 'Esta ya no tiene soporte.',
    action: 'Actualizar',
    storeFailed: 'No se pudo abrir la tienda. Busca Morocota en ella.',
  },
  paymentProfile: {
    title: 'Mi pago móvil',
    emptyTitle: 'Agrega tus datos',
    emptyMessage: 'Tu banco, cédula y teléfono van en cada cobro.',
    unavailable: 'No pudimos cargar tus datos. Revisa tu conexión.',
  },
  preferences: 'Preferencias',
  defaultRate: 'Tasa predeterminada',
  defaultRateNote: {
    BCV: 'El dólar oficial.',
    P2P: 'El precio del USDT entre personas.',
    AVG: 'El punto medio entre BCV y P2P.',
  },
  alertCount_one: '1 activa',
  alertCount_other: '{{count}} activas',
  language: 'Idioma',
  deviceLanguage: 'Automático',
  deviceLanguageNote: 'El de tu teléfono.',
  section: 'Cuenta',
  version: 'Morocota {{version}}',
  signOut: {
    label: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Tus cobros siguen en tu cuenta. El chat del asistente se borra de este teléfono.',
    unsavedMessage:
      'Lo que ya se sincronizó sigue en tu cuenta. El chat del asistente se borra de este teléfono.',
    unsaved_one:
      'Tienes 1 cambio sin sincronizar. Si cierras sesión ahora, se pierde.',
    unsaved_other:
      'Tienes {{count}} cambios sin sincronizar. Si cierras sesión ahora, se pierden.',
    confirm: 'Sí, cerrar sesión',
    confirmUnsaved: 'Sí, cerrar',
  },
  signOutAll: {
    label: 'Cerrar sesión en todos los equipos',
    title: '¿Cerrar todas las sesiones?',
    message:
      'Se cierra en este teléfono y en cualquier otro, y dejan de recibir alertas. Para volver a entrar pides un código nuevo.',
    confirm: 'Cerrar todas',
    offline: 'Necesitas internet para cerrar las sesiones.',
    failed: 'No se pudieron cerrar las sesiones. Intenta de nuevo.',
  },
  deletion: {
    title: 'Eliminar cuenta',
    heading: 'Esto no se puede deshacer',
    introductionStart: 'Eliminaremos para siempre tu cuenta',
    introductionEnd: 'y todo lo que contiene:',
    requests: 'Tus cobros y sus abonos',
    paymentProfile: 'Tus datos de pago móvil',
    settings: 'Tus alertas y montos rápidos',
    chat: 'Tu chat con el asistente',
    keyword: 'ELIMINAR',
    field: 'Escribe {{keyword}} para confirmar',
    mismatch: 'Escribe la palabra {{keyword}}.',
    confirm: 'Eliminar mi cuenta',
    offline: 'Necesitas internet para eliminar tu cuenta.',
    failed: 'No pudimos confirmar la eliminación. Intenta de nuevo.',
  },
  privacy: privacy.es,
};

const en: typeof es = {
  welcome: {
    title: 'Welcome',
    introduction: 'Two steps to get off to a good start.',
    alertsTitle: 'Turn on alerts',
    alertsDescription: 'Find out when the dollar moves.',
    requestTitle: 'Create first request',
    requestDescription: 'Send it on WhatsApp with your Pago Móvil details.',
    skip: 'Skip',
  },
  update: {
    title: 'New version available',
    required: 'This one is no longer supported.',
    action: 'Update',
    storeFailed: "Couldn't open the store. Search for Morocota there.",
  },
  paymentProfile: {
    title: 'My Pago Móvil',
    emptyTitle: 'Add your details',
    emptyMessage: 'Your bank, ID and phone go in every request.',
    unavailable: "Couldn't load your details. Check your connection.",
  },
  preferences: 'Preferences',
  defaultRate: 'Default rate',
  defaultRateNote: {
    BCV: 'The official dollar rate.',
    P2P: 'The peer-to-peer price of USDT.',
    AVG: 'Halfway between BCV and P2P.',
  },
  alertCount_one: '1 on',
  alertCount_other: '{{count}} active',
  language: 'Language',
  deviceLanguage: 'Automatic',
  deviceLanguageNote: 'Same as your phone.',
  section: 'Account',
  version: 'Morocota {{version}}',
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      'Your requests stay in your account. The assistant chat is removed from this phone.',
    unsavedMessage:
      'What has already synced stays in your account. The assistant chat is removed from this phone.',
    unsaved_one:
      "1 change hasn't synced. If you sign out now, it will be lost.",
    unsaved_other:
      "{{count}} changes haven't synced. If you sign out now, they will be lost.",
    confirm: 'Yes, sign out',
    confirmUnsaved: 'Sign out anyway',
  },
  signOutAll: {
    label: 'Sign out all devices',
    title: 'Sign out all devices?',
    message:
      "This phone and any other are signed out and stop receiving alerts. You'll need a new code to sign in again.",
    confirm: 'Sign out all',
    offline: 'Signing out all devices needs internet.',
    failed: "Couldn't sign out your devices, try again",
  },
  deletion: {
    title: 'Delete account',
    heading: "This can't be undone",
    introductionStart: "We'll permanently delete your account",
    introductionEnd: 'and everything in it:',
    requests: 'Your requests and their payments',
    paymentProfile: 'Your Pago Móvil details',
    settings: 'Your alerts and quick amounts',
    chat: 'Your chat with the assistant',
    keyword: 'DELETE',
    field: 'Type {{keyword}} to confirm',
    mismatch: 'Type the word {{keyword}}.',
    confirm: 'Delete my account',
    offline: 'Deleting your account needs internet.',
    failed: "Couldn't confirm the deletion, try again",
  },
  privacy: privacy.en,
};

export default { es, en };
