import { createSearchKey } from '../input/text';

export type Bank = { code: string; name: string; aliases: string[] };

// Pago Móvil banks, from community lists based on
// Dansware03/bancos-venezuela-codigos (MIT).
export const BANKS: Bank[] = [
  { code: '0102', name: 'Banco de Venezuela', aliases: ['BDV'] },
  { code: '0104', name: 'Venezolano de Crédito', aliases: ['BVC'] },
  { code: '0105', name: 'Mercantil', aliases: [] },
  { code: '0108', name: 'Provincial', aliases: ['BBVA'] },
  { code: '0114', name: 'Bancaribe', aliases: ['Banco del Caribe'] },
  { code: '0115', name: 'Banco Exterior', aliases: [] },
  { code: '0128', name: 'Banco Caroní', aliases: [] },
  { code: '0134', name: 'Banesco', aliases: [] },
  { code: '0137', name: 'Banco Sofitasa', aliases: [] },
  { code: '0138', name: 'Banco Plaza', aliases: [] },
  { code: '0146', name: 'Bangente', aliases: [] },
  { code: '0151', name: 'BFC', aliases: ['Fondo Común'] },
  { code: '0156', name: '100% Banco', aliases: [] },
  { code: '0157', name: 'DelSur', aliases: [] },
  { code: '0163', name: 'Banco del Tesoro', aliases: [] },
  { code: '0166', name: 'Banco Agrícola', aliases: [] },
  { code: '0168', name: 'Bancrecer', aliases: [] },
  { code: '0169', name: 'R4', aliases: ['Mi Banco'] },
  { code: '0171', name: 'Banco Activo', aliases: [] },
  { code: '0172', name: 'Bancamiga', aliases: [] },
  { code: '0174', name: 'Banplus', aliases: [] },
  {
    code: '0175',
    name: 'BDT',
    aliases: ['Bicentenario', 'Banco Digital de los Trabajadores'],
  },
  { code: '0177', name: 'Banfanb', aliases: [] },
  { code: '0178', name: 'N58', aliases: [] },
  { code: '0191', name: 'BNC', aliases: ['Banco Nacional de Crédito'] },
  { code: '0601', name: 'IMCP', aliases: [] },
];

/** Matches `query` against name, aliases and code, ignoring case and accents. */
export function matchesBankQuery(bank: Bank, query: string): boolean {
  const searchableText = [bank.code, bank.name, ...bank.aliases].join(' ');
  return createSearchKey(searchableText).includes(createSearchKey(query));
}
