import { matchAll, matchAny, type Tsquery } from './tsquery.ts';

const AND_OPERATOR = ' & ';

/** Lists the operands that `tsquery` requires together. `matchAll` and `matchAny` enclose their operands in parentheses. */
function listConjuncts(tsquery: string): string[] {
  const operands: string[] = [];
  let operandStart = 1;
  let depth = 0;
  for (const { 0: token, index } of tsquery.matchAll(/[()]| & /g)) {
    depth += Number(token === '(') - Number(token === ')');
    if (token === AND_OPERATOR && depth === 1) {
      operands.push(tsquery.slice(operandStart, index));
      operandStart = index + AND_OPERATOR.length;
    }
  }
  return operands.length === 0 ? [tsquery] : [...operands, tsquery.slice(operandStart, -1)].flatMap(listConjuncts);
}

function isProperSubset(first: string[], second: string[]): boolean {
  return first.length < second.length && first.every(conjunct => second.includes(conjunct));
}

/**
 * Matches whatever one of `tsqueries` does, and ignores their exclusions. It has as few terms as possible, because GIN
 * advances through the entries of each term for each candidate.
 */
export function matchUnion(tsqueries: string[]): Tsquery {
  const conjunctLists = tsqueries.map(tsquery => listConjuncts(tsquery).filter(conjunct => !conjunct.startsWith('!')));
  const loosestLists = conjunctLists.filter(list => !conjunctLists.some(other => isProperSubset(other, list)));
  const sharedConjuncts = loosestLists.flat().filter(conjunct => loosestLists.every(list => list.includes(conjunct)));
  const alternatives = matchAny(
    loosestLists.map(list => matchAll(list.filter(conjunct => !sharedConjuncts.includes(conjunct)))),
  );
  return matchAll(alternatives === null ? sharedConjuncts : [...sharedConjuncts, alternatives]);
}
