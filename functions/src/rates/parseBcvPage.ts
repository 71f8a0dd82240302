import { isValidDay } from '@morocota/core';
import { parse, type HTMLElement } from 'node-html-parser';

export type BcvRates = { valueDate: string; usdBs: number; eurBs: number };

// The page has four other dates and an obsolete rate block.
const USD_SELECTOR = '#dolar strong';
const EUR_SELECTOR = '#euro strong';
const VALUE_DATE_SELECTOR = '.pull-right.dinpro .date-display-single';

const RATE_FORMAT = /^(\d+|\d{1,3}(\.\d{3})+),\d+$/;

/** Reads the rates and their value date from BCV's page. Throws if one is missing or malformed. */
export function parseBcvPage(html: string): BcvRates {
  const page = parse(html);
  return {
    valueDate: readValueDate(page),
    usdBs: readRate(page, USD_SELECTOR),
    eurBs: readRate(page, EUR_SELECTOR),
  };
}

function readRate(page: HTMLElement, selector: string): number {
  const text = findElement(page, selector).text.trim();
  if (!RATE_FORMAT.test(text)) {
    throw new Error(
      `BCV element "${selector}" has text "${text}"; expected the format 1.234,56.`,
    );
  }
  return Number(text.replaceAll('.', '').replace(',', '.'));
}

function readValueDate(page: HTMLElement): string {
  const content =
    findElement(page, VALUE_DATE_SELECTOR).getAttribute('content') ?? '';
  const [valueDate = ''] = content.split('T');
  if (!isValidDay(valueDate)) {
    throw new Error(
      `BCV element "${VALUE_DATE_SELECTOR}" has content "${content}"; expected an ISO 8601 date.`,
    );
  }
  return valueDate;
}

function findElement(page: HTMLElement, selector: string): HTMLElement {
  const element = page.querySelector(selector);
  if (element === null) {
    throw new Error(`BCV page has no element "${selector}".`);
  }
  return element;
}
