import { HELP_ARTICLES } from '@voiela/server/src/services/support/help';
import { expect, test } from 'vitest';
import { en } from '../../packages/mobile/src/i18n/en';
import { fr } from '../../packages/mobile/src/i18n/fr';

test.each([
  ['fr', fr],
  ['en', en],
] as const)(
  'the %s help quotes only labels that the app shows',
  (language, translations) => {
    const helpText = HELP_ARTICLES.map(
      ({ question, answer }) => question[language] + answer[language]
    ).join();
    const quotedLabels = [...helpText.matchAll(/[«“]\s?(.+?)\s?[»”]/g)].map(
      match => match[1]
    );
    const json = JSON.stringify(translations);

    expect(quotedLabels).not.toEqual([]);
    expect(quotedLabels.filter(label => !json.includes(`:"${label}"`))).toEqual(
      []
    );
  }
);

test('French text has typographic apostrophes and no-break spaces', () => {
  const helpTexts = HELP_ARTICLES.map(({ question, answer }) => [
    question.fr,
    answer.fr,
  ]);
  expect(
    JSON.stringify([fr, helpTexts]).match(/.{0,20}('| [:;?!€%»]|« |\.\.\.)/g)
  ).toBeNull();
});
