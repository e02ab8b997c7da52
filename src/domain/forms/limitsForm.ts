import Big from 'big.js';
import { z } from 'zod';

import { type Limit, LIMIT_TABLE } from '../lock/limitTable';
import type { Limits } from '../model';
import { type NumberMarks, toAmount, typedAmount } from '../money/amount';
import { parseAmount } from '../money/parseAmount';
import { timeRuleFields, wholeNumberSchema } from './timeRulesForm';

export const COUNT_RANGE = { min: 1, max: 50 };

/** Shaped like the limits, but a money limit holds its text as typed. Null is off. */
export type LimitsFormValues = Limits;

const count = wholeNumberSchema(COUNT_RANGE);

const money = ({ negative }: Limit, marks: NumberMarks) =>
  z.string().transform((typed, context) => {
    const parsed = parseAmount(typed, marks);
    const signed = Big('amount' in parsed ? (parsed.amount ?? 0) : 0);
    const size = negative ? signed.abs() : signed;
    if (size.gt(0)) return toAmount(size);
    context.addIssue('error' in parsed ? parsed.error : 'Enter an amount above zero.');
    return z.NEVER;
  });

type MoneyField = (limit: Limit) => z.ZodType;

function fieldOf(limit: Limit, moneyField: MoneyField): z.ZodType {
  if (limit.unit === 'switch') return z.boolean();
  const field = limit.unit === 'count' ? count : moneyField(limit);
  return limit.required ? field : field.nullable().default(null);
}

/** A field for each limit and time rule, for the form and for backups. One left out is off. */
export const limitsWith = (moneyField: MoneyField): z.ZodType<Limits> =>
  z
    .object(Object.fromEntries(LIMIT_TABLE.map((limit) => [limit.key, fieldOf(limit, moneyField)])))
    .extend(timeRuleFields)
    .transform((limits: object) => limits as Limits);

export const limitsSchema = (marks: NumberMarks) => limitsWith((limit) => money(limit, marks));

export const limitsFormValues = (limits: Limits, marks: NumberMarks): LimitsFormValues =>
  LIMIT_TABLE.reduce((values, { key }) => {
    const value = limits[key];
    return typeof value === 'string' ? { ...values, [key]: typedAmount(value, marks) } : values;
  }, limits);
