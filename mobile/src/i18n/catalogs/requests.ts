import detail from './requestSections/detail';
import form from './requestSections/form';
import list from './requestSections/list';
import message from './requestSections/message';
import sync from './requestSections/sync';

const es = {
  status: { pending: 'Pendiente', paid: 'Pagado' },
  olderRate: 'Cotizado a una tasa anterior',
  staleRate: 'Esta tasa está desactualizada: es del {{day}}.',
  today: 'hoy',
  daysAgo: 'hace {{dayCount}} días',
  send: 'Enviar',
  sendViaWhatsApp: 'Enviar por WhatsApp',
  resend: 'Reenviar',
  markPaid: 'Marcar pagado',
  markedPaid: 'Cobro marcado como pagado',
  reopen: 'Reabrir',
  done: 'Listo',
  reopened: 'Cobro reabierto',
  deleteTitle: '¿Eliminar este cobro?',
  deleteMessage:
    'Se elimina para siempre el cobro de {{amountBs}} a {{client}}',
  deleted: 'Cobro eliminado',
  leaveTitle: '¿Salir sin guardar?',
  leaveMessage: 'Perderás lo que escribiste.',
  leave: 'Salir',
  keepEditing: 'Seguir aquí',
  list: list.es,
  form: form.es,
  detail: detail.es,
  message: message.es,
  sync: sync.es,
};

const en: typeof es = {
  status: { pending: 'Pending', paid: 'Paid' },
  olderRate: 'Quoted at older rate',
  staleRate: 'This rate is stale: it is from {{day}}.',
  today: 'today',
  daysAgo: '{{dayCount}} days ago',
  send: 'Send',
  sendViaWhatsApp: 'Send via WhatsApp',
  resend: 'Resend',
  markPaid: 'Mark paid',
  markedPaid: 'Request marked paid',
  reopen: 'Reopen',
  done: 'Done',
  reopened: 'Request reopened',
  deleteTitle: 'Delete this request?',
  deleteMessage:
    'This permanently deletes the request for {{amountBs}} to {{client}}',
  deleted: 'Request deleted',
  leaveTitle: 'Leave without saving?',
  leaveMessage: 'What you typed will be lost.',
  leave: 'Leave',
  keepEditing: 'Keep editing',
  list: list.en,
  form: form.en,
  detail: detail.en,
  message: message.en,
  sync: sync.en,
};

export default { es, en };
