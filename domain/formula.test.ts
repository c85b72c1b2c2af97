import fc from "fast-check";

import {
  catchFormulaError,
  evaluateFormula,
  formatFormula,
  FormulaError,
  listVariables,
} from "./formula";

const DIMS = { l: 4, w: 3, h: 2, n: 7 };

/** Formulas with their value for `DIMS`. */
const { term: terms } = fc.letrec((tie) => ({
  term: fc.oneof(
    { maxDepth: 3 },
    fc.nat(30).map((value) => ({ text: String(value), value })),
    fc.constantFrom(...Object.entries(DIMS)).map(([text, value]) => ({ text, value })),
    fc
      .tuple(tie("term"), tie("term"))
      .chain(([left, right]) =>
        fc.constantFrom(
          { text: `(${left.text}+${right.text})`, value: left.value + right.value },
          { text: `(${left.text}-${right.text})`, value: left.value - right.value },
          { text: `${left.text}*${right.text}`, value: left.value * right.value },
        ),
      ),
  ),
}));

describe("evaluateFormula", () => {
  it("agrees with integer arithmetic", () => {
    fc.assert(
      fc.property(terms, ({ text, value }) => {
        expect(evaluateFormula(text, DIMS).toString()).toBe(String(value));
      }),
    );
  });

  it("gives a finite value or a FormulaError for any text", () => {
    const texts = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.string({ unit: fc.constantFrom(..."lwhn019.,+-*/() ") }),
    );
    fc.assert(
      fc.property(texts, (text) => {
        const result = catchFormulaError(() => evaluateFormula(text, DIMS));
        expect(result instanceof FormulaError || result.isFinite()).toBe(true);
      }),
      { numRuns: 1_000 },
    );
  });
});

describe("formatFormula", () => {
  it("prints typographic operators and lower-case variables", () => {
    expect(formatFormula("2*( L+w )*h-n/2", String)).toBe("2 × (l + w) × h − n ÷ 2");
  });

  it("substitutes only the dimensions that are known", () => {
    expect(formatFormula("l*w", String, { l: 4.2 })).toBe("4.2 × w");
  });

  it("prints arithmetic that has the value of the formula", () => {
    fc.assert(
      fc.property(terms, ({ text, value }) => {
        const arithmetic = formatFormula(text, String, DIMS);
        expect(evaluateFormula(arithmetic, {}).toString()).toBe(String(value));
      }),
    );
  });
});

it("lists the variables of several formulas once, in a fixed order", () => {
  expect(listVariables(["H*l", "n*l"])).toEqual(["l", "h", "n"]);
});
