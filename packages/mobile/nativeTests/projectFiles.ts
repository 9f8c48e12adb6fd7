// Readers for the files of the native projects. Paths are relative to packages/mobile.
import fs from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';

export function resolvePath(...segments: string[]): string {
  return path.resolve(__dirname, '..', ...segments);
}

export function readText(filePath: string): string {
  return fs.readFileSync(resolvePath(filePath), 'utf8');
}

/** Returns the first capture group of every match. */
export function findMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, group = '']) => group);
}

/** Returns the quoted `../` paths in a build script, resolved from its directory. */
export function findReferencedPaths(filePath: string): string[] {
  return findMatches(readText(filePath), /["'](\.\.\/[^"']+)["']/g).map(
    reference => resolvePath(path.dirname(filePath), reference),
  );
}

/** Attributes become properties, without their namespace. Throws on malformed XML. */
export function readXml<Document>(filePath: string): Document {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  return parser.parse(readText(filePath), true) as Document;
}

type PlistNode = Record<string, PlistNode[]>;

function convertPlistNode(node: PlistNode | undefined = {}): unknown {
  const { array, dict, key, string } = node;
  if (array) {
    return array.map(convertPlistNode);
  }
  if (dict) {
    // The children alternate between a key and its value.
    const values = dict.map(convertPlistNode);
    return Object.fromEntries(
      values.flatMap((name, index) =>
        index % 2 === 0 ? [[name, values[index + 1]]] : [],
      ),
    );
  }
  const textNodes = key ?? string;
  return textNodes ? textNodes[0]?.['#text'] : 'true' in node;
}

export function readPlist(filePath: string): Record<string, unknown> {
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreDeclaration: true,
  });
  const [root] = parser.parse(readText(filePath), true) as PlistNode[];
  return convertPlistNode(root?.plist?.[0]) as Record<string, unknown>;
}
