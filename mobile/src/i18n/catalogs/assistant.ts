const es = {
  warning:
    'Usa Google Gemini y puede equivocarse. Revisa los montos importantes.',
  consent: {
    title: 'Antes de empezar',
    sent: 'Lo que escribas aquí se envía a Google Gemini para entenderlo, incluidos nombres y teléfonos.',
    notSent: 'Tu pago móvil y tus cobros guardados nunca se envían.',
    age: 'Debes tener 18 años o más para usar el asistente.',
    accept: 'Tengo 18 años o más y acepto',
    privacy: 'Leer sobre privacidad',
  },
  emptyTitle: '¿En qué te ayudo?',
  emptyMessage: 'Pregunta por una tasa, convierte un monto o prepara un cobro.',
  examples: {
    rate: '¿A cuánto está el dólar?',
    conversion: '¿Cuánto son 50 euros?',
    draft: 'Cóbrale 20 dólares a Carlos por el corte',
  },
  shortcuts: { rates: 'Tasa de hoy', gap: 'Brecha', draft: 'Crear un cobro' },
  messageLabel: 'Mensaje',
  placeholder: 'Escribe lo que necesitas',
  send: 'Enviar',
  tooLong: 'Máximo {{maxLength}} caracteres. Llevas {{length}}.',
  typing: 'El asistente está escribiendo',
  userMessage: 'Tú: {{text}}',
  notSent: 'No se envió',
  offline: 'El asistente necesita internet',
  limitTitle: 'Llegaste al límite diario',
  limitMessage: 'Puedes escribir de nuevo mañana.',
  remaining_one: 'Te queda 1 mensaje hoy',
  remaining_other: 'Te quedan {{count}} mensajes hoy',
  openCalculator: 'Abrir en la calculadora',
  draft: {
    title: 'Cobro a {{clientLabel}}',
    unsaved: 'Borrador',
    pending: 'Guardado',
    paid: 'Pagado',
    rejected: 'No se guardó',
    deleted: 'Eliminado',
    edit: 'Editar',
    confirm: 'Confirmar',
    open: 'Ver cobro',
    saved: 'Cobro guardado. Aún no lo has enviado.',
    requoted: 'La tasa cambió y el monto se actualizó. Antes: {{amount}}.',
  },
  invalid: 'No puedo usar ese dato. {{cause}}',
  sentences: {
    missing_amount: '¿Cuál es el monto? Por ejemplo: 20 dólares.',
    missing_client_label: '¿A quién le cobras?',
    missing_currency: '¿En qué moneda está ese monto?',
    missing_custom_rate:
      '¿A qué tasa? Escríbela en números, por ejemplo: 950,77.',
    ambiguous_currency:
      'Los cobros se hacen en dólares, euros o USDT. Dime el monto en una de esas monedas.',
    currency_rate_mismatch:
      'Esa tasa no va con esa moneda. Dime la moneda y si usas BCV, P2P o promedio. El euro no tiene P2P.',
    conversion_needs_bs:
      'Convierto de bolívares a dólares, euros o USDT, y al revés. Una de las dos monedas debe ser el bolívar.',
    draft_custom_rate:
      'Los cobros usan la tasa BCV, P2P o promedio. ¿Cuál prefieres?',
    partial_payment_unsupported:
      'Desde aquí no registro pagos. Abre el cobro en Cobros para anotar un abono o marcarlo pagado.',
    financial_advice:
      'No doy consejos financieros ni pronósticos. Puedo decirte las tasas de hoy.',
    unsupported_currency: 'Solo manejo bolívares, dólares, euros y USDT.',
    past_rate_unsupported:
      'Solo uso las tasas de hoy. Para otra fecha, toca una tasa en Tasas y verás su historial.',
    other:
      'Disculpa, no te entendí. Puedo darte una tasa, convertir un monto o preparar un cobro.',
    rates_unavailable:
      'Esa tasa no está disponible por ahora. En la calculadora puedes usar una tasa personalizada.',
    model_failure:
      'Disculpa, no pude responderte ahora. Intenta de nuevo o usa la calculadora.',
    limit_reached:
      'Llegaste al límite diario, así que no puedo responder este mensaje.',
  },
};

const en: typeof es = {
  warning: 'Runs on Google Gemini and may be wrong. Check important amounts.',
  consent: {
    title: 'Before you start',
    sent: 'What you type here, including names and phone numbers, is sent to Google Gemini for processing.',
    notSent: 'Your payment details and saved requests are never sent.',
    age: 'You must be 18 or older to use the assistant.',
    accept: "I'm 18 or older and I agree",
    privacy: 'Read about privacy',
  },
  emptyTitle: 'How can I help?',
  emptyMessage: 'Ask for a rate, convert an amount or draft a request.',
  examples: {
    rate: "What's the dollar rate?",
    conversion: 'How much is 50 euros?',
    draft: 'Charge 20 dollars to Carlos for a haircut',
  },
  shortcuts: { rates: "Today's rates", gap: 'Gap', draft: 'Create a request' },
  messageLabel: 'Message',
  placeholder: 'Type what you need',
  send: 'Send',
  tooLong: 'At most {{maxLength}} characters. You have {{length}}.',
  typing: 'The assistant is typing',
  userMessage: 'You: {{text}}',
  notSent: 'Not sent',
  offline: 'Assistant needs internet',
  limitTitle: 'Daily limit reached',
  limitMessage: 'You can write again tomorrow.',
  remaining_one: '1 message left today',
  remaining_other: '{{count}} messages left today',
  openCalculator: 'Open in calculator',
  draft: {
    title: 'Request to {{clientLabel}}',
    unsaved: 'Draft',
    pending: 'Saved',
    paid: 'Paid',
    rejected: 'Not saved',
    deleted: 'Deleted',
    edit: 'Edit',
    confirm: 'Confirm',
    open: 'View request',
    saved: "Request saved. You haven't sent it yet.",
    requoted:
      'The rate changed, so the amount was updated. Before: {{amount}}.',
  },
  invalid: "I can't use that value. {{cause}}",
  sentences: {
    missing_amount: "What's the amount? For example: 20 dollars.",
    missing_client_label: 'Who are you charging?',
    missing_currency: 'Which currency is that amount in?',
    missing_custom_rate:
      'At what rate? Type it in digits, for example: 950,77.',
    ambiguous_currency:
      'Requests are in dollars, euros or USDT. Tell me the amount in one of those.',
    currency_rate_mismatch:
      "That rate doesn't go with that currency. Tell me the currency, and BCV, P2P or average. The euro has no P2P rate.",
    conversion_needs_bs:
      'I convert bolívares to dollars, euros or USDT, and back. One of the two currencies must be the bolívar.',
    draft_custom_rate:
      'Requests use the BCV, P2P or average rate. Which do you prefer?',
    partial_payment_unsupported:
      "I can't record payments here. Open the request in Requests to add a payment or mark it paid.",
    financial_advice:
      "I don't give financial advice or forecasts. I can tell you today's rates.",
    unsupported_currency: 'I only handle bolívares, dollars, euros and USDT.',
    past_rate_unsupported:
      "I only use today's rates. For another date, tap a rate in Rates to see its history.",
    other:
      "Sorry, I didn't understand. I can give you a rate, convert an amount or draft a request.",
    rates_unavailable:
      "That rate isn't available right now. You can use a custom rate in the calculator.",
    model_failure:
      "Sorry, I couldn't answer just now. Try again or use the calculator.",
    limit_reached: "Daily limit reached, so I can't answer this message.",
  },
};

export default { es, en };
