const es = {};

const en: typeof es = {};

export default { es, en };
