const es = {
  title: 'Historial',
  createAlert: 'Crear una alerta',
  period: 'Período',
  range: { '7D': '7D', '30D': '30D', '90D': '90D', '1Y': '1A' },
  rangeName: {
    '7D': '7 días',
    '30D': '30 días',
    '90D': '90 días',
    '1Y': '1 año',
  },
  min: 'Mínimo',
  max: 'Máximo',
  change: 'Variación',
  dayWithYear: '{{day}} de {{year}}',
  chartSummary:
    'Gráfico de {{rateName}}, {{rangeName}}: de {{firstValue}} el {{firstDay}} a {{lastValue}} el {{lastDay}}. Mínimo {{minValue}}, máximo {{maxValue}}.',
  offlineMessage: 'Ves el historial guardado.',
  emptyTitle: 'Aún no hay historial',
  emptyMessage: 'No tenemos valores de esta tasa en este período.',
  backToRates: 'Volver a las tasas',
  failedTitle: 'Historial no disponible',
  failedMessage: 'Conéctate una vez para guardar este período en tu teléfono.',
};

const en: typeof es = {
  title: 'History',
  createAlert: 'Create an alert',
  period: 'Period',
  range: { '7D': '7D', '30D': '30D', '90D': '90D', '1Y': '1Y' },
  rangeName: {
    '7D': '7 days',
    '30D': '30 days',
    '90D': '90 days',
    '1Y': '1 year',
  },
  min: 'Min',
  max: 'Max',
  change: 'Change',
  dayWithYear: '{{day}}, {{year}}',
  chartSummary:
    'Chart of {{rateName}}, {{rangeName}}: from {{firstValue}} on {{firstDay}} to {{lastValue}} on {{lastDay}}. Minimum {{minValue}}, maximum {{maxValue}}.',
  offlineMessage: 'This is the saved history.',
  emptyTitle: 'No history yet',
  emptyMessage: 'We have no values for this rate in this period.',
  backToRates: 'Back to rates',
  failedTitle: 'History unavailable',
  failedMessage: 'Connect once to save this period on your phone.',
};

export default { es, en };
