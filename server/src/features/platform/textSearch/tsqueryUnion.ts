import { matchAll, matchAny, type Tsquery } from './tsquery.ts';

/** Splits `tsquery` at its outermost operator, if that is `operator`. `matchAll` and `matchAny` add the parentheses. */
function splitOperands(tsquery: string, operator: ' & ' | ' | '): string[] {
  const operands: string[] = [];
  let operandStart = 1;
  let depth = 0;
  for (const { 0: token, index } of tsquery.matchAll(/[()]| [&|] /g)) {
    depth += Number(token === '(') - Number(token === ')');
    if (token === operator && depth === 1) {
      operands.push(tsquery.slice(operandStart, index));
      operandStart = index + operator.length;
    }
  }
  return operands.length === 0 ? [tsquery] : [...operands, tsquery.slice(operandStart, -1)];
}

function listConjuncts(tsquery: string): string[] {
  const operands = splitOperands(tsquery, ' & ');
  return operands.length === 1 ? operands : operands.flatMap(listConjuncts);
}

/** The terms of one word stay together, as they are in the tsqueries that require further words. */
function listAlternatives(tsquery: string): string[] {
  return tsquery.lastIndexOf('(') > 0 ? splitOperands(tsquery, ' | ') : [tsquery];
}

/** The conjuncts of a tsquery, each with its alternatives. */
type Conjunction = Map<string, Set<string>>;

function parseConjunction(tsquery: string): Conjunction {
  const conjuncts = listConjuncts(tsquery).filter(conjunct => !conjunct.startsWith('!'));
  return new Map(conjuncts.map(conjunct => [conjunct, new Set(splitOperands(conjunct, ' | '))]));
}

/** Whether every match of `first` is one of `second`. */
function isSubsetOf(first: Conjunction, second: Conjunction): boolean {
  return [...second.values()].every(allowed =>
    [...first.values()].some(required => [...required].every(alternative => allowed.has(alternative))),
  );
}

/**
 * Matches whatever one of `tsqueries` does, and ignores their exclusions. It has as few terms as possible, because GIN
 * advances through the entries of each term for each candidate.
 */
export function matchUnion(tsqueries: string[]): Tsquery {
  let broadestConjunctions: Conjunction[] = [];
  for (const conjunction of tsqueries.flatMap(listAlternatives).map(parseConjunction).toReversed()) {
    if (!broadestConjunctions.some(other => isSubsetOf(conjunction, other))) {
      broadestConjunctions = [...broadestConjunctions.filter(other => !isSubsetOf(other, conjunction)), conjunction];
    }
  }
  const conjunctLists = broadestConjunctions.map(conjunction => [...conjunction.keys()]);
  const sharedConjuncts = conjunctLists.flat().filter(conjunct => conjunctLists.every(list => list.includes(conjunct)));
  const alternatives = matchAny(
    conjunctLists.map(list => matchAll(list.filter(conjunct => !sharedConjuncts.includes(conjunct)))),
  );
  return matchAll(alternatives === null ? sharedConjuncts : [...sharedConjuncts, alternatives]);
}
