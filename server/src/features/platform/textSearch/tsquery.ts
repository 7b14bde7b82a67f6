/** Ends a term that stands for every term that starts with it. */
export const PREFIX_WILDCARD = '*';

/** A tsquery, or `null` for one that nothing can match. */
export type Tsquery = string | null;

export interface MatchLevel {
  /** Unique among the levels of a text. docs/search.md lists the names, and a cursor carries one. */
  name: string;
  /** Resolves to a tsquery over `stores.text_terms`. */
  resolveTsquery: () => Promise<Tsquery>;
}

// Terms hold only letters, digits and the analyzer's markers, so quoting needs no escapes.
function formatTerm(term: string): string {
  return term.endsWith(PREFIX_WILDCARD) ? `'${term.slice(0, -1)}':*` : `'${term}'`;
}

function joinOperands(operands: Tsquery[], operator: '|' | '&'): Tsquery {
  const distinctOperands = [...new Set(operands)].sort();
  return distinctOperands.length > 1 ? `(${distinctOperands.join(` ${operator} `)})` : (distinctOperands[0] ?? null);
}

export function matchAny(operands: Tsquery[]): Tsquery {
  return joinOperands(
    operands.filter(operand => operand !== null),
    '|',
  );
}

export function matchAll(operands: Tsquery[]): Tsquery {
  return operands.includes(null) ? null : joinOperands(operands, '&');
}

export function matchAnyTerm(terms: string[]): Tsquery {
  return matchAny(terms.map(formatTerm));
}

/** Returns operands for `matchAll`. */
export function excludeTerms(terms: string[]): Tsquery[] {
  return terms.map(term => `!${formatTerm(term)}`);
}

/** Lists the terms of a tsquery that this module built, except those that it excludes. */
export function listQueryTerms(tsquery: string): string[] {
  return [...tsquery.matchAll(/!?'([^']+)'(:\*)?/g)]
    .filter(([operand]) => !operand.startsWith('!'))
    .map(([, term = '', flag]) => (flag ? term + PREFIX_WILDCARD : term));
}

/** Replaces each term of a tsquery that this module built. */
export function mapQueryTerms(tsquery: string, mapTerm: (term: string) => string): string {
  return tsquery.replaceAll(/'([^']+)'/g, (_, term: string) => `'${mapTerm(term)}'`);
}

/** Replaces each term of a tsquery that this module built with one or more alternatives. */
export function replaceQueryTerms(
  tsquery: string,
  listAlternatives: (term: string, isExcluded: boolean) => string[],
): string {
  return tsquery.replaceAll(/(!?)'([^']+)'(:\*)?/g, (_, operator: string, term: string, flag?: string) => {
    const alternatives = listAlternatives(flag ? term + PREFIX_WILDCARD : term, operator === '!');
    return `${operator}(${alternatives.map(formatTerm).join(' | ')})`;
  });
}

export function matchesQueryTerm(queryTerm: string, term: string): boolean {
  return queryTerm.endsWith(PREFIX_WILDCARD) ? term.startsWith(queryTerm.slice(0, -1)) : term === queryTerm;
}
