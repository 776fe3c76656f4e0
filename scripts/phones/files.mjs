import assert from 'node:assert';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

/** @param {string} path */
export const read = path => readFileSync(path, 'utf8');

/** @param {string} folder @param {RegExp} pattern */
export function filesUnder(folder, pattern) {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(path => pattern.test(path))
    .map(path => join(folder, path));
}

/** @param {string} path @param {string} namedBy */
export function assertExists(path, namedBy) {
  assert(existsSync(path), `${namedBy} names ${path}, which doesn’t exist.`);
}

/** @template Parsed @param {string} path @param {(text: string) => Parsed} parse */
export function parseFile(path, parse) {
  try {
    return parse(read(path));
  } catch (cause) {
    throw new Error(`${path} doesn’t parse.`, { cause });
  }
}

/** Parses the file, and returns a way to list one attribute of every element with a tag. @param {string} path */
export function readXml(path) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const document = parseFile(path, text => parser.parseFromString(text, 'text/xml'));
  /** @param {string} tag @param {string} attribute */
  return (tag, attribute) =>
    [...document.getElementsByTagName(tag)].map(element => element.getAttribute(attribute));
}

/**
 * For source that no compiler reads here. Comments don't count.
 * @param {string} path @param {Record<string, RegExp>} duties
 */
export function assertSourceDoes(path, duties) {
  const code = read(path).replace(/^\s*(\/\/|#|\/?\*).*$/gm, '');
  for (const [duty, pattern] of Object.entries(duties)) {
    assert(pattern.test(code), `${path} must ${duty}.`);
  }
}
