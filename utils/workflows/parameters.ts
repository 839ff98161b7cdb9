import { z } from 'zod';

import type { ParameterValue, WorkflowParameter } from '@/types/workflow';

import { formatCount } from '../format';

const MAX_STRING_BYTES = 4096;
const GROUPED_DIGITS_PATTERN = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const AMBIGUOUS_SEPARATOR_PATTERNS = {
  integer: /^[+-]?[1-9]\d{0,2}\.\d{3}$/,
  number: /^[+-]?[1-9]\d{0,2},\d{3}$/,
};
const NUMBER_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

type ParseResult = { value: ParameterValue } | { error: string };

/** Returns the values that the form offers as choices, or null for a typed value. */
export function listChoices(parameter: WorkflowParameter): ParameterValue[] | null {
  return parameter.type === 'boolean' ? [true, false] : parameter.allowedValues;
}

function parseNumber({ type, minimum, maximum }: WorkflowParameter, text: string): ParseResult {
  const compactText = text.replace(/[\s_]/g, '');
  if (AMBIGUOUS_SEPARATOR_PATTERNS[type === 'integer' ? type : 'number'].test(compactText)) {
    return { error: 'That could be thousands or decimals. Leave out the thousands separator.' };
  }
  const plainText = GROUPED_DIGITS_PATTERN.test(compactText)
    ? compactText.replaceAll(',', '')
    : compactText.replace(',', '.');
  const value = Number(plainText);
  if (!NUMBER_PATTERN.test(plainText) || !Number.isFinite(value))
    return { error: 'Enter a number.' };
  if (type === 'integer' && !Number.isInteger(value)) return { error: 'Enter a whole number.' };
  if (type === 'integer' && !Number.isSafeInteger(value))
    return { error: 'That number is too large.' };
  if (minimum !== null && value < minimum) return { error: `Enter ${minimum} or more.` };
  if (maximum !== null && value > maximum) return { error: `Enter ${maximum} or less.` };
  return { value };
}

function parseString({ maxLength }: WorkflowParameter, text: string): ParseResult {
  const value = text.trim();
  if (/[\x00-\x1f\x7f-\x9f\u2028\u2029]/.test(value))
    return { error: 'Use one line, without tabs.' };
  if (maxLength !== null && [...value].length > maxLength) {
    return { error: `Use at most ${formatCount(maxLength, 'character')}.` };
  }
  const isTooLong = new TextEncoder().encode(value).length > MAX_STRING_BYTES;
  return isTooLong ? { error: `Use at most ${formatCount(MAX_STRING_BYTES, 'byte')}.` } : { value };
}

function parseValue(parameter: WorkflowParameter, text: string): ParseResult {
  const { type, defaultValue } = parameter;
  if (defaultValue !== null && text === String(defaultValue)) return { value: defaultValue };
  const choices = listChoices(parameter);
  if (choices) {
    const value = choices.find((choice) => String(choice) === text);
    return value === undefined ? { error: 'Choose a value.' } : { value };
  }
  if (defaultValue === null && text.trim() === '') return { error: 'Enter a value.' };
  return type === 'string' ? parseString(parameter, text) : parseNumber(parameter, text);
}

/** The form holds one text for each parameter, by index. */
export function getDefaultTexts(parameters: readonly WorkflowParameter[]): string[] {
  return parameters.map(({ defaultValue }) => String(defaultValue ?? ''));
}

/**
 * Validates the form, and outputs the values that differ from their defaults. A token without the
 * `params` scope can start a run only if there are none.
 */
export function createParameterFormSchema(parameters: readonly WorkflowParameter[]) {
  return z.object({ texts: z.array(z.string()) }).transform(({ texts }, context) => {
    const changedValues: Record<string, ParameterValue> = {};
    parameters.forEach((parameter, index) => {
      const result = parseValue(parameter, texts[index] ?? '');
      if ('error' in result) {
        context.addIssue({ code: 'custom', message: result.error, path: ['texts', index] });
      } else if (result.value !== parameter.defaultValue) {
        changedValues[parameter.name] = result.value;
      }
    });
    return changedValues;
  });
}
