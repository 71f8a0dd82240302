const es = {
  offlineMessage: 'Ves las últimas tasas guardadas.',
  unavailableTitle: 'Tasas no disponibles',
  unavailableMessage:
    'No pudimos cargarlas. Mientras tanto, puedes calcular con tu propia tasa.',
  upToDate: 'Las tasas están al día',
  nothingNewer: 'No hay tasas más recientes',
  refreshFailed: 'No se pudieron actualizar las tasas',
  inEffect: 'Vigente {{day}}',
  checked: 'revisada {{time}}',
  justNow: 'Hace un momento',
  minutesAgo: 'Hace {{minuteCount}} min',
  today: 'Hoy',
  fromTomorrow: 'Desde mañana',
  fromDay: 'Desde el {{day}}',
  increased: 'Subió {{percent}}',
  decreased: 'Bajó {{percent}}',
  unchanged: 'Sin cambio',
  calculate: 'Calcular',
  newRequest: 'Cobrar',
  shareLabel: 'Compartir las tasas de hoy',
  myDetails: 'Mis datos',
  myDetailsLabel: 'Compartir mis datos de pago móvil',
  messageTitle: 'Tasas del {{day}}',
  messageFooter: 'Solo de referencia. Vía Morocota.',
  disclaimer:
    'Tasas de fuentes públicas, solo de referencia. Morocota no es un banco ni una casa de cambio.',
};

const en: typeof es = {
  offlineMessage: 'These are the last saved rates.',
  unavailableTitle: 'Rates unavailable',
  unavailableMessage:
    "We couldn't load them. Meanwhile, you can calculate with your own rate.",
  upToDate: 'Rates are up to date',
  nothingNewer: 'There are no newer rates',
  refreshFailed: "Couldn't update the rates",
  inEffect: 'In effect {{day}}',
  checked: 'checked {{time}}',
  justNow: 'Just now',
  minutesAgo: '{{minuteCount}} min ago',
  today: 'Today',
  fromTomorrow: 'From tomorrow',
  fromDay: 'From {{day}}',
  increased: 'Up {{percent}}',
  decreased: 'Down {{percent}}',
  unchanged: 'No change',
  calculate: 'Calculate',
  newRequest: 'Request',
  shareLabel: "Share today's rates",
  myDetails: 'My details',
  myDetailsLabel: 'Share my details for Pago Móvil',
  messageTitle: 'Rates for {{day}}',
  messageFooter: 'For reference only. Via Morocota.',
  disclaimer:
    'Rates come from public sources and are for reference only. Morocota is not a bank or an exchange.',
};

export default { es, en };
