/** An exact non-negative number. BigInt keeps a long decimal such as 17.9999998 exact. */
export interface Rational {
  numerator: bigint;
  denominator: bigint;
}

export function createRational(numerator: string | number, denominator: string | number = 1): Rational {
  return { numerator: BigInt(numerator), denominator: BigInt(denominator) };
}

export function createDecimal(wholeDigits: string, fractionDigits: string): Rational {
  return createRational(`0${wholeDigits}${fractionDigits}`, `1${'0'.repeat(fractionDigits.length)}`);
}

export function addRationals(first: Rational, second: Rational): Rational {
  return {
    numerator: first.numerator * second.denominator + second.numerator * first.denominator,
    denominator: first.denominator * second.denominator,
  };
}

export function multiplyRationals(first: Rational, second: Rational): Rational {
  return { numerator: first.numerator * second.numerator, denominator: first.denominator * second.denominator };
}
