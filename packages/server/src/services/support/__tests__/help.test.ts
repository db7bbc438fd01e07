import { searchHelpArticles } from '@voiela/shared';
import { expect, test } from 'vitest';
import { HELP_ARTICLES } from '../help';

test('article ids are unique', () => {
  expect(new Set(HELP_ARTICLES.map(({ id }) => id)).size).toBe(
    HELP_ARTICLES.length
  );
});

test('French text uses French typography', () => {
  const text = HELP_ARTICLES.map(
    ({ question, answer }) => question.fr + answer.fr
  ).join('');
  expect(text).not.toMatch(/'|[^\u00a0][:?!€%»]/);
});

test.each([
  ['fr', 'BARRIERE ouvre pas', 'barrier_timeout'],
  ['fr', 'badge vole', 'lost_tag'],
  ['fr', 'imprimer factures', 'invoice_pdf'],
  ['fr', 'changer email', 'edit_profile'],
  ['fr', 'changer e-mail', 'edit_profile'],
  ['fr', 'rembourse', 'dispute'],
  ['fr', 'resil', 'terminate'],
  ['en', 'stolen tag', 'lost_tag'],
  ['en', 'waze', 'navigation_app'],
])('the %s search "%s" ranks %s first', (language, query, expectedId) => {
  expect(searchHelpArticles(HELP_ARTICLES, query, language)[0].id).toBe(
    expectedId
  );
});

test('a search needs every term to match', () => {
  expect(searchHelpArticles(HELP_ARTICLES, 'badge montgolfière', 'fr')).toEqual(
    []
  );
});
