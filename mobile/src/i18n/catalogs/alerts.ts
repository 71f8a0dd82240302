const es = { channelName: 'Alertas de tasas' };

const en: typeof es = { channelName: 'Rate alerts' };

export default { es, en };
