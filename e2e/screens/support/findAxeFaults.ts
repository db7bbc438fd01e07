import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** Lists the serious and critical violations, of `ruleIds` or of every rule. */
export async function findAxeFaults(page: Page, ruleIds?: string[]) {
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.evaluate(axe.source);
  return page.evaluate(async runOnly => {
    const { violations } = await (window['axe'] as typeof axe).run('#root', {
      ...(runOnly && { runOnly }),
      rules: {
        // It knows HTML's values only. tsc checks React Native's own.
        'autocomplete-valid': { enabled: false },
        // It asks for a tabindex, which a native scroll view does not need.
        'scrollable-region-focusable': { enabled: false },
      },
      resultTypes: ['violations'],
      selectors: false,
      preload: false,
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(
          ({ html, failureSummary }) =>
            `axe ${id}: ${html.slice(-80)} ${failureSummary}`
        )
      );
  }, ruleIds);
}
