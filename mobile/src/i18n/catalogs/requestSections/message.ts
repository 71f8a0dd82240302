// WhatsApp text: no emoji, and no `*` or `_` around a value. A string holds one
// user-written value at most, so that a value cannot fill another placeholder.
const es = {
  greeting: 'Hola, {{client}}',
  intro: 'Tu cobro:',
  introWithConcept: 'Tu cobro por {{concept}}:',
  total: 'Total: {{quote}}',
  paid: 'Abonado: {{paidBs}}',
  credited: 'Abonado: {{paidBs}} (cuenta como {{creditedBs}})',
  balance: 'Por pagar: {{balance}}',
  reminderIntro: 'Tienes {{requestCount}} cobros pendientes:',
  reminderBalance: 'resta {{balance}}',
  reminderRemainder: 'Otros ({{requestCount}}): {{amountBs}}',
  reminderTotal: 'Total por pagar: {{amountBs}}',
  paymentHeading: 'Pago móvil',
  bank: 'Banco: {{code}} {{name}}',
  nationalId: 'Cédula: {{id}}',
  taxId: 'RIF: {{id}}',
  phone: 'Teléfono: {{phone}}',
};

const en: typeof es = {
  greeting: 'Hi, {{client}}',
  intro: 'Your payment request:',
  introWithConcept: 'Your payment request for {{concept}}:',
  total: 'Total: {{quote}}',
  paid: 'Paid so far: {{paidBs}}',
  credited: 'Paid so far: {{paidBs}} (counts as {{creditedBs}})',
  balance: 'Left to pay: {{balance}}',
  reminderIntro: 'You have {{requestCount}} pending payment requests:',
  reminderBalance: '{{balance}} left',
  reminderRemainder: 'Others ({{requestCount}}): {{amountBs}}',
  reminderTotal: 'Total to pay: {{amountBs}}',
  paymentHeading: 'Pago móvil',
  bank: 'Bank: {{code}} {{name}}',
  nationalId: 'ID: {{id}}',
  taxId: 'RIF: {{id}}',
  phone: 'Phone: {{phone}}',
};

export default { es, en };
