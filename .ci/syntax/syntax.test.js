const assert = require('node:assert/strict');
const {readdirSync, readFileSync} = require('node:fs');
const {join} = require('node:path');
const {test} = require('node:test');
const Parser = require('tree-sitter');

const ROOT = join(__dirname, '../..');
const LANGUAGES = [
  {
    ending: '.swift',
    grammar: require('tree-sitter-swift'),
    folders: ['ios/Afterwant', 'ios/AfterwantWidget', 'ios/Shared'],
  },
  {
    ending: '.kt',
    grammar: require('@tree-sitter-grammars/tree-sitter-kotlin'),
    folders: ['android/app/src'],
  },
];

function faultyLines(node) {
  const inner = node.children
    .filter(child => child.hasError)
    .flatMap(faultyLines);
  return inner.length === 0 && node.hasError
    ? [node.startPosition.row + 1]
    : inner;
}

for (const {ending, grammar, folders} of LANGUAGES) {
  const parser = new Parser();
  parser.setLanguage(grammar);
  const faultsIn = source => faultyLines(parser.parse(source).rootNode);
  const files = folders
    .flatMap(folder =>
      readdirSync(join(ROOT, folder), {recursive: true}).map(file =>
        join(folder, file),
      ),
    )
    .filter(file => file.endsWith(ending));

  test(`${ending} files are found, and a broken one would be noticed`, () => {
    assert.notEqual(files.length, 0);
    assert.notDeepEqual(faultsIn('class Broken { ('), []);
  });

  for (const file of files) {
    test(`${file} parses`, () => {
      assert.deepEqual(faultsIn(readFileSync(join(ROOT, file), 'utf8')), []);
    });
  }
}
