const es = {
  title: 'Mi pago móvil',
  promptTitle: 'Completa tu pago móvil',
  intro:
    'Estos datos van en cada cobro, para que tu cliente sepa a dónde pagarte.',
  prompt:
    'Tu cliente necesita estos datos para pagarte. Solo los escribes una vez.',
  loadFailed: 'No pudimos cargar tus datos. Lo que guardes aquí los reemplaza.',
  bank: 'Banco',
  bankPlaceholder: 'Elige tu banco',
  bankSearch: 'Busca por nombre o código',
  idType: 'Tipo',
  idTypeName: { V: 'Venezolano', E: 'Extranjero', J: 'Jurídico' },
  nationalId: 'Cédula',
  taxId: 'RIF',
  phone: 'Teléfono afiliado',
  preview: 'Así lo verá tu cliente',
  save: 'Guardar',
  saveAndSend: 'Guardar y enviar',
  saved: 'Pago móvil guardado',
};

const en: typeof es = {
  title: 'My Pago Móvil',
  promptTitle: 'Complete your Pago Móvil details',
  intro:
    'These details go in every request, so your client knows where to pay you.',
  prompt:
    'Your client needs these details to pay you. You only enter them once.',
  loadFailed: "Couldn't load your details. What you save here replaces them.",
  bank: 'Bank',
  bankPlaceholder: 'Choose your bank',
  bankSearch: 'Search by name or code',
  idType: 'Type',
  idTypeName: { V: 'Venezuelan', E: 'Foreign resident', J: 'Company' },
  nationalId: 'ID number',
  taxId: 'RIF',
  phone: 'Pago Móvil phone',
  preview: 'What your client will see',
  save: 'Save',
  saveAndSend: 'Save and send',
  saved: 'Pago Móvil details saved',
};

export default { es, en };
