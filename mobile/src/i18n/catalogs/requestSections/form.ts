const es = {
  newTitle: 'Nuevo cobro',
  editTitle: 'Editar cobro',
  amount: 'Monto',
  client: 'Cliente',
  clientPlaceholder: 'Nombre de la persona o del negocio',
  phone: 'Teléfono (opcional)',
  concept: 'Concepto (opcional)',
  conceptPlaceholder: 'Qué estás cobrando',
  freezeNote: 'El monto en bolívares queda fijo al guardar.',
  keptQuoteNote:
    'Conserva la tasa con que lo cotizaste. Pasa a la de hoy si cambias el monto, la moneda o la tasa.',
  paidNote: 'Ya está pagado. Reábrelo para cambiar el monto.',
  paymentsNote: 'Como tiene abonos, no puedes cambiar la moneda.',
  sourceNote:
    'Calculaste {{sourceBs}}. El cobro se guarda en {{currency}} con 2 decimales, por eso queda en {{amountBs}}.',
  sourceRateNote:
    'Calculaste {{sourceBs}}, pero la tasa cambió y ahora queda en {{amountBs}}.',
  rateMissing:
    'Esta tasa no está disponible. Hace falta para calcular el cobro.',
  saveOnly: 'Solo guardar',
  saveChanges: 'Guardar cambios',
  saved: 'Cobro guardado',
  changesSaved: 'Cambios guardados',
};

const en: typeof es = {
  newTitle: 'New request',
  editTitle: 'Edit request',
  amount: 'Amount',
  client: 'Client',
  clientPlaceholder: 'Name of the person or business',
  phone: 'Phone (optional)',
  concept: 'Concept (optional)',
  conceptPlaceholder: 'What you are charging for',
  freezeNote: 'The bolívar amount is fixed when you save.',
  keptQuoteNote:
    'It keeps the rate it was quoted at. Changing the amount, currency or rate applies the current one.',
  paidNote: 'It is already paid. Reopen it to change the amount.',
  paymentsNote: "It has partial payments, so the currency can't change.",
  sourceNote:
    'You calculated {{sourceBs}}. A request is saved in {{currency}} with 2 decimals, so it comes to {{amountBs}}.',
  sourceRateNote:
    'You calculated {{sourceBs}}, but the rate changed and it now comes to {{amountBs}}.',
  rateMissing: 'This rate is unavailable. It is needed to price the request.',
  saveOnly: 'Save',
  saveChanges: 'Save changes',
  saved: 'Request saved',
  changesSaved: 'Changes saved',
};

export default { es, en };
