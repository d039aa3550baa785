import { readMessages } from './support/translationFiles';

const ARABIC_SCRIPT_PATTERN = /\p{Script=Arabic}/u;
const PRODUCT_NAME_PATTERN = /NTAG\d+|ISO 14443|UTF-8/g;

function removeTemplateSyntax(text) {
  return text.replace(/{{.*?}}|<\/?em>/g, '');
}

/** A tag name counts as Latin text, as the user can type any script. */
function getFirstLetter(text) {
  const textWithName = text.replace('{{name, isolate}}', 'Vitamin');
  return removeTemplateSyntax(textWithName).match(/\p{Letter}/u)?.[0] ?? '';
}

function hasAsciiQuantity({ text }) {
  return /\d/.test(
    removeTemplateSyntax(text).replace(PRODUCT_NAME_PATTERN, ''),
  );
}

test('the first letter of every string with Arabic text is Arabic', () => {
  const leftToRightMessages = readMessages('ar')
    .filter(({ text }) => ARABIC_SCRIPT_PATTERN.test(text))
    .filter(({ text }) => !ARABIC_SCRIPT_PATTERN.test(getFirstLetter(text)));

  expect(leftToRightMessages).toEqual([]);
});

test('ar.json has no middle dot, which resembles the Arabic-Indic zero', () => {
  expect(readMessages('ar').filter(({ text }) => text.includes('·'))).toEqual(
    [],
  );
});

test.each(['ar', 'hi'])(
  '%s.json has ASCII digits only in product names',
  language => {
    expect(readMessages(language).filter(hasAsciiQuantity)).toEqual([]);
  },
);
