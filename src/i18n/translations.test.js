import {pickLanguage} from '.';
import * as en from './en';
import * as zh from './zh';

const flatten = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, value]]
      : flatten(value, `${path}${key}.`),
  );

const [english, chinese] = [en, zh].map(language => new Map(flatten(language)));
const slots = text => text.match(/{{\w+}}/g) ?? [];

test('Chinese asks for no value that English is not given', () => {
  const strangers = [...chinese].filter(([key, text]) =>
    slots(text).some(
      slot =>
        slot !== '{{count}}' &&
        !key.endsWith('_one') &&
        !english.get(key).includes(slot),
    ),
  );
  expect(strangers).toEqual([]);
});

// For a count of 1, Node picks Chinese's _other, while Hermes has no plural rules and picks _one.
test('both plural forms read the same in Chinese', () => {
  const differing = [...chinese].filter(
    ([key, text]) =>
      key.endsWith('_one') &&
      text !== chinese.get(key.replace(/_one$/, '_other')),
  );
  expect(differing).toEqual([]);
});

test('the language follows the first one of the device that the app speaks, unless it is set', () => {
  expect([
    pickLanguage('system', ['fr-FR', 'zh-Hans-CN', 'en']),
    pickLanguage('system', ['en-SG', 'zh']),
    pickLanguage('system', ['ja']),
    pickLanguage('zh', ['en']),
  ]).toEqual(['zh', 'en', 'en', 'zh']);
});
