/**
 * Parses and evaluates quantity formulas. Mirrors the server's lotwerk/formulas.py.
 *
 * sum     = product { ("+" | "-") product }
 * product = factor { ("*" | "/") factor }
 * factor  = [ "-" ] ( number | variable | "(" sum ")" )
 */
import type { Decimal } from "decimal.js";

import { toDecimal } from "./money";
import { MAX_FORMULA_DEPTH, MAX_FORMULA_LENGTH } from "../constants/limits";

export const VARIABLES = ["l", "w", "h", "n"] as const;

export type Variable = (typeof VARIABLES)[number];
export type Dimensions = Record<string, number>;
export type FormatNumber = (value: string | number) => string;

const OPERATIONS = { "+": "plus", "−": "minus", "×": "times", "÷": "dividedBy" } as const;
const OPERATOR_ALIASES = new Map(Object.entries({ "-": "−", "*": "×", "/": "÷" }));
const TOKEN_PATTERN = /[0-9]*[.,]?[0-9]+|[A-Za-z]+|\S/gu;
const NUMBER_PATTERN = /^[.,]?[0-9]/;
const NAME_PATTERN = /^[A-Za-z]/;

type Operator = keyof typeof OPERATIONS;
type Expression =
  | { type: "number"; value: string }
  | { type: "variable"; name: Variable }
  | { type: "operation"; operator: Operator; left: Expression; right: Expression };

type FormulaErrorReason =
  | "too_long"
  | "too_deep"
  | "unexpected_token"
  | "unexpected_end"
  | "unclosed_parenthesis"
  | "unknown_variable"
  | "missing_dimension"
  | "division_by_zero"
  | "quantity_not_positive"
  | "quantity_too_large";

export class FormulaError extends Error {
  constructor(
    readonly reason: FormulaErrorReason,
    /** The character, the variable or the limit that `reason` refers to. */
    readonly token = "",
  ) {
    super(`formula is invalid: reason=${reason}, token="${token}"`);
  }
}

/** Returns the result of `operation`, or the `FormulaError` that it throws. */
export function catchFormulaError<Result>(operation: () => Result): Result | FormulaError {
  try {
    return operation();
  } catch (error) {
    if (error instanceof FormulaError) {
      return error;
    }
    throw error;
  }
}

function splitTokens(formula: string): string[] {
  return formula.match(TOKEN_PATTERN) ?? [];
}

function resolveAlias(token: string): string {
  return OPERATOR_ALIASES.get(token) ?? token;
}

function findVariable(token: string): Variable | undefined {
  return VARIABLES.find((variable) => variable === token.toLowerCase());
}

function findNumber(token: string): string | undefined {
  return NUMBER_PATTERN.test(token) ? token.replace(",", ".") : undefined;
}

/** A recursive descent parser. `depth` counts the enclosing parentheses. */
class FormulaParser {
  constructor(private readonly tokens: string[]) {}

  rejectRemainingTokens(): void {
    if (this.tokens.length > 0) {
      throw new FormulaError("unexpected_token", this.tokens[0]);
    }
  }

  parseSum(depth: number): Expression {
    return this.parseOperations(["+", "−"], () => this.parseProduct(depth));
  }

  private parseProduct(depth: number): Expression {
    return this.parseOperations(["×", "÷"], () => this.parseFactor(depth));
  }

  private parseOperations(operators: Operator[], parseOperand: () => Expression): Expression {
    let left = parseOperand();
    let operator = this.consumeSymbol(...operators);
    while (operator) {
      const right = parseOperand();
      if (operator === "÷" && right.type === "number" && toDecimal(right.value).isZero()) {
        throw new FormulaError("division_by_zero");
      }
      left = { type: "operation", operator, left, right };
      operator = this.consumeSymbol(...operators);
    }
    return left;
  }

  private parseFactor(depth: number): Expression {
    const sign = this.consumeSymbol("−");
    const operand = this.consumeSymbol("(") ? this.parseGroup(depth + 1) : this.parseValue();
    return sign
      ? { type: "operation", operator: sign, left: { type: "number", value: "0" }, right: operand }
      : operand;
  }

  private parseGroup(depth: number): Expression {
    if (depth > MAX_FORMULA_DEPTH) {
      throw new FormulaError("too_deep", String(MAX_FORMULA_DEPTH));
    }
    const expression = this.parseSum(depth);
    if (!this.consumeSymbol(")")) {
      this.rejectRemainingTokens();
      throw new FormulaError("unclosed_parenthesis");
    }
    return expression;
  }

  private parseValue(): Expression {
    const token = this.tokens.shift();
    if (token === undefined) {
      throw new FormulaError("unexpected_end");
    }
    const value = findNumber(token);
    if (value) {
      return { type: "number", value };
    }
    const name = findVariable(token);
    if (name) {
      return { type: "variable", name };
    }
    throw new FormulaError(
      NAME_PATTERN.test(token) ? "unknown_variable" : "unexpected_token",
      token,
    );
  }

  private consumeSymbol<Token extends string>(...symbols: Token[]): Token | undefined {
    const symbol = symbols.find((candidate) => candidate === resolveAlias(this.tokens[0] ?? ""));
    if (symbol) {
      this.tokens.shift();
    }
    return symbol;
  }
}

/** Throws a `FormulaError` unless `formula` follows the grammar and is within the limits. */
export function parseFormula(formula: string): Expression {
  if (formula.length > MAX_FORMULA_LENGTH) {
    throw new FormulaError("too_long", String(MAX_FORMULA_LENGTH));
  }
  const parser = new FormulaParser(splitTokens(formula));
  const expression = parser.parseSum(0);
  parser.rejectRemainingTokens();
  return expression;
}

function evaluateExpression(expression: Expression, dims: Dimensions): Decimal {
  if (expression.type === "number") {
    return toDecimal(expression.value);
  }
  if (expression.type === "variable") {
    const value = dims[expression.name];
    if (value === undefined) {
      throw new FormulaError("missing_dimension", expression.name);
    }
    return toDecimal(value);
  }
  const left = evaluateExpression(expression.left, dims);
  const right = evaluateExpression(expression.right, dims);
  if (expression.operator === "÷" && right.isZero()) {
    throw new FormulaError("division_by_zero");
  }
  return left[OPERATIONS[expression.operator]](right);
}

export function evaluateFormula(formula: string, dims: Dimensions): Decimal {
  return evaluateExpression(parseFormula(formula), dims);
}

/** Returns the variables that any of `formulas` uses, in the order of `VARIABLES`. */
export function listVariables(formulas: readonly string[]): Variable[] {
  const usedVariables = formulas.flatMap(splitTokens).map(findVariable);
  return VARIABLES.filter((variable) => usedVariables.includes(variable));
}

/** Returns "2 × (l + w) × h", with the values of `dims` in place of their variables. */
export function formatFormula(
  formula: string,
  formatNumber: FormatNumber,
  dims: Dimensions = {},
): string {
  const formattedTokens = splitTokens(formula).map((token) => {
    const variable = findVariable(token);
    const value = variable ? dims[variable] : findNumber(token);
    return value === undefined ? (variable ?? resolveAlias(token)) : formatNumber(value);
  });
  return formattedTokens.join(" ").replaceAll("( ", "(").replaceAll(" )", ")");
}
