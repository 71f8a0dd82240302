import { DOMParser } from '@xmldom/xmldom';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { MOBILE_DIRECTORY } from '../../scripts/paths';

export function resolveMobilePath(...segments) {
  return path.resolve(MOBILE_DIRECTORY, ...segments);
}

export function readMobileFile(relativePath) {
  return readFileSync(resolveMobilePath(relativePath), 'utf8');
}

/** Returns the paths of the files under `directory`, relative to mobile/. */
export function listMobileFiles(directory) {
  return readdirSync(resolveMobilePath(directory), { recursive: true })
    .filter(name => path.extname(name) !== '')
    .map(name => path.join(directory, name));
}

/** Throws if the file is not well-formed. */
export function readXml(relativePath) {
  const errorHandler = message => {
    throw new Error(`${relativePath}: ${message}`);
  };
  return new DOMParser({ errorHandler }).parseFromString(
    readMobileFile(relativePath),
  );
}

/** Returns the attributes of each `tagName` element under `parent`. */
export function findAttributes(parent, tagName) {
  return Array.from(parent.getElementsByTagName(tagName), element =>
    Object.fromEntries(
      Array.from(element.attributes, ({ name, value }) => [name, value]),
    ),
  );
}

/** Returns the first capture group of every match. */
export function findMatches(text, pattern) {
  return Array.from(text.matchAll(pattern), match => match[1]);
}
