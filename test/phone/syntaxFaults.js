// Prints, as JSON, the lines of standard input that the named language's grammar rejects.
// It has a process of its own because the Swift grammar crashes Node 24 without --liftoff-only.
const { readFileSync } = require('node:fs');
const { Language, Parser } = require('web-tree-sitter');

function faultyLines(node) {
  if (!node.hasError) return [];
  const inside = node.children.flatMap(faultyLines);
  return inside.length > 0 ? inside : [node.startPosition.row + 1];
}

async function main(language) {
  await Parser.init();
  const parser = new Parser();
  parser.setLanguage(
    await Language.load(require.resolve(`tree-sitter-wasms/out/tree-sitter-${language}.wasm`)),
  );
  console.log(JSON.stringify(faultyLines(parser.parse(readFileSync(0, 'utf8')).rootNode)));
}

void main(process.argv[2]);
