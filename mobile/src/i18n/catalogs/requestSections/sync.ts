const es = {
  status: { pending: 'Sin sincronizar', rejected: 'No se guardó' },
  error: {
    conflict:
      'El servidor no aceptó el cambio. Puede que el cobro haya cambiado en otro equipo.',
    deleted: 'El cobro fue eliminado en otro equipo.',
    refused: 'El servidor no aceptó el cambio. Intenta de nuevo.',
    storage:
      'No se pudo guardar en el teléfono. Libera espacio e intenta de nuevo.',
  },
  rejected: {
    create: 'No se guardó el cobro',
    edit: 'No se guardaron los cambios',
    quote: 'No se guardó el nuevo monto',
    markPaid: 'No se marcó como pagado',
    reopen: 'No se reabrió el cobro',
    recordSend: 'No se contó el envío',
    addPayment: 'No se guardó el abono',
    removePayment: 'No se eliminó el abono',
    delete: 'No se eliminó el cobro',
    paymentProfile: 'No se guardó tu pago móvil',
  },
  discard: 'Descartar',
  confirmDiscard: 'Sí, descartar',
  discardTitle: '¿Descartar este cambio?',
  discardMessage: 'Solo existe en este teléfono y no podrás recuperarlo.',
};

const en: typeof es = {
  status: { pending: 'Not synced', rejected: 'Not saved' },
  error: {
    conflict:
      "The server didn't accept the change. The request may have changed on another device.",
    deleted: 'The request was deleted on another device.',
    refused: "The server didn't accept the change, try again",
    storage: "Couldn't save on this phone. Free up space, then try again",
  },
  rejected: {
    create: "The request wasn't saved",
    edit: "The changes weren't saved",
    quote: "The new amount wasn't saved",
    markPaid: "It wasn't marked paid",
    reopen: "The request wasn't reopened",
    recordSend: "The send wasn't counted",
    addPayment: "The payment wasn't saved",
    removePayment: "The payment wasn't removed",
    delete: "The request wasn't deleted",
    paymentProfile: "Your Pago Móvil details weren't saved",
  },
  discard: 'Discard',
  confirmDiscard: 'Yes, discard',
  discardTitle: 'Discard this change?',
  discardMessage: "It exists only on this phone and can't be recovered.",
};

export default { es, en };
