import { redactChildName } from './redactChildName';

// The cases are model-labelled. Grammar after a replacement does not matter.
it.each([
  ['Mia', 'en', 'Why does Mia get hiccups?', 'Why does the child get hiccups?'],
  ['Mia', 'en', 'why does mia sneeze', 'why does the child sneeze'],
  ['Mia', 'en', 'Why is Mia’s hair curly?', 'Why is the child’s hair curly?'],
  ['Mia 🦊', 'en', 'Can Mia fly?', 'Can the child fly?'],
  ['Max (jr.)', 'en', 'Can Max swim?', 'Can the child swim?'],
  [
    'Anna-Lena',
    'de',
    'Warum muss Anna-Lena schlafen?',
    'Warum muss das Kind schlafen?',
  ],
  [
    'Anna-Lena',
    'de',
    'Warum muss Lena schlafen?',
    'Warum muss das Kind schlafen?',
  ],
  ['Änne', 'de', 'Warum friert ÄNNE?', 'Warum friert das Kind?'],
  ['Mia', 'de', 'Warum wackelt Mias Zahn?', 'Warum wackelt das Kind Zahn?'],
  ['José', 'es', '¿Por qué José tiene sueño?', '¿Por qué el niño tiene sueño?'],
  ['José', 'es', 'por que jose tiene sueño', 'por que el niño tiene sueño'],
  [
    'Sky',
    'en',
    'my name is sky, why is the sky blue?',
    'my name is the child, why is the sky blue?',
  ],
  [
    'Sky',
    'en',
    'Sky wants to know why cats purr',
    'the child wants to know why cats purr',
  ],
  ['Will', 'en', 'why is will so tall', 'why is the child so tall'],
  [
    'Luna',
    'es',
    'me llamo luna, ¿qué es un volcán?',
    'me llamo el niño, ¿qué es un volcán?',
  ],
  [
    'Luna',
    'de',
    'Warum hat die Luna Schluckauf?',
    'Warum hat die das Kind Schluckauf?',
  ],
  ['Jürgen', 'de', 'warum niest juergen', 'warum niest das Kind'],
  ['Anna-Lena', 'en', 'is annalena tall', 'is the child tall'],
  ['Søren', 'en', 'can soren swim', 'can the child swim'],
  ['Zoe', 'en', 'Can Zoe\u0308 swim?', 'Can the child swim?'],
  ['Mia', 'en', 'why is mias hair red', 'why is the child hair red'],
  ['Mia', 'en', 'is mia2019 a good name', 'is the child2019 a good name'],
  ['Mia', 'en', 'Mia? MIA! (mia)', 'the child? the child! (the child)'],
  ['Luna', 'es', '¿Por qué a Luna le duele?', '¿Por qué a el niño le duele?'],
  ['Juergen', 'de', 'Warum niest Jürgen?', 'Warum niest das Kind?'],
  ['Annalena', 'de', 'Friert Anna-Lena?', 'Friert das Kind?'],
  ['Maryjane', 'en', 'can mary jane fly', 'can the child fly'],
  ['A.J.', 'en', 'Can A.J. swim?', 'Can the child. swim?'],
  ['AJ', 'en', 'can a.j swim', 'can the child swim'],
  ["D'Arcy", 'en', 'Can D’Arcy swim?', 'Can the child swim?'],
  ['Kaʻiulani', 'en', 'can kaiulani swim', 'can the child swim'],
  ['Mia', 'en', 'Is Miaʼs hair red?', 'Is the child hair red?'],
  ['Lætitia', 'en', 'can laetitia swim', 'can the child swim'],
  ['𝓜𝓲𝓪', 'en', 'Can Mia fly?', 'Can the child fly?'],
  ['❤️Mia❤️', 'en', 'Can ❤️Mia🦊 fly?', 'Can ❤️the child🦊 fly?'],
  ['Sky', 'en', 'I got an A. Sky is glad', 'I got an A. the child is glad'],
  ['Мия', 'en', 'Can мия fly?', 'Can the child fly?'],
])(
  'replaces %s in the %s question "%s"',
  (childName, language, question, expected) => {
    expect(redactChildName(question, childName, language)).toBe(expected);
  },
);

it.each([
  ['Mia', 'en', 'Where is Miami?'],
  ['Sam', 'en', 'Are twins the same?'],
  ['🦊', 'en', 'What do foxes eat?'],
  ['Sky', 'en', 'Why is the sky blue?'],
  ['Luna', 'es', '¿Por qué brilla la Luna?'],
  ['River', 'en', 'Why do rivers flow?'],
  ['Mar', 'de', 'Warum ist der Mars rot?'],
  ['María de la Luz', 'es', '¿De qué color es la luz?'],
  ['Ana', 'en', 'How do I get an A in maths?'],
  ['Ami', 'en', 'Why am I tall?'],
  ['Isa', 'en', 'What is a comet?'],
  ['A', 'en', 'What is a comet?'],
  ['.*', 'en', 'Why is grass green?'],
])(
  'for a child named %s, keeps the %s question "%s"',
  (childName, language, question) => {
    expect(redactChildName(question, childName, language)).toBe(question);
  },
);
