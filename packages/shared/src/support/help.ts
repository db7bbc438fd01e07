import {
  normalizeSearchText,
  type Language,
  type LocalizedText,
} from '../core';

interface HelpTopic {
  id: string;
  title: LocalizedText;
}

export interface HelpArticle {
  id: string;
  topic: HelpTopic;
  question: LocalizedText;
  answer: LocalizedText;
}

export interface HelpSection {
  topic: HelpTopic;
  articles: Omit<HelpArticle, 'topic'>[];
}

/** Drops a plural "s" or "x", so that "factures" matches "facture". */
function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .split(' ')
    .map(term => (term.length > 3 ? term.replace(/[sx]$/, '') : term));
}

function countMatchingTerms(text: string, terms: string[]): number {
  const words = normalizeSearchText(`${text} ${text.replace(/-/g, '')}`).split(
    ' '
  );
  return terms.filter(term => words.some(word => word.startsWith(term))).length;
}

/**
 * Returns the articles in which each term of `query` starts a word, ignoring
 * case, accents and hyphens. Those with the most terms in their question come first.
 */
export function searchHelpArticles(
  articles: HelpArticle[],
  query: string,
  language: Language
): HelpArticle[] {
  const terms = splitSearchTerms(query);
  const computeScore = ({ question }: HelpArticle) =>
    countMatchingTerms(question[language], terms);
  return articles
    .filter(({ topic, question, answer }) => {
      const text = `${topic.title[language]} ${question[language]} ${answer[language]}`;
      return countMatchingTerms(text, terms) === terms.length;
    })
    .sort((first, second) => computeScore(second) - computeScore(first));
}

/** Topics are in the order of their first article. */
export function groupHelpArticles(articles: HelpArticle[]): HelpSection[] {
  const sectionByTopicId = new Map<string, HelpSection>();
  for (const { topic, ...article } of articles) {
    const section = sectionByTopicId.get(topic.id) ?? { topic, articles: [] };
    section.articles.push(article);
    sectionByTopicId.set(topic.id, section);
  }
  return [...sectionByTopicId.values()];
}
