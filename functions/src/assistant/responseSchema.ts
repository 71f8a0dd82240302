import {
  ACTION_CURRENCIES,
  ACTION_SOURCES,
  CLARIFY_REASONS,
  RATE_CHOICES,
  UNKNOWN_REASONS,
  type AssistantAction,
} from '@morocota/core';

const OPTIONAL_TEXT = allowNull({ type: 'string' });
const OPTIONAL_CURRENCY = allowNull(createEnum(ACTION_CURRENCIES));
const OPTIONAL_RATE_TYPE = allowNull(createEnum(RATE_CHOICES));

/**
 * `{ action: AssistantAction }` in the JSON Schema subset that Gemini accepts,
 * which has no `const`, `pattern` or `maxLength`.
 */
export const RESPONSE_SCHEMA = createObject({
  action: {
    anyOf: [
      createAction('rate', {
        sources: {
          type: 'array',
          items: createEnum(ACTION_SOURCES),
          minItems: 1,
          maxItems: ACTION_SOURCES.length,
        },
      }),
      createAction('convert', {
        amount: OPTIONAL_TEXT,
        from: OPTIONAL_CURRENCY,
        to: OPTIONAL_CURRENCY,
        rateType: OPTIONAL_RATE_TYPE,
        customRate: OPTIONAL_TEXT,
      }),
      createAction('draft_request', {
        amount: OPTIONAL_TEXT,
        currency: OPTIONAL_CURRENCY,
        rateType: OPTIONAL_RATE_TYPE,
        clientLabel: OPTIONAL_TEXT,
        clientPhone: OPTIONAL_TEXT,
        concept: OPTIONAL_TEXT,
      }),
      createAction('clarify', { reason: createEnum(CLARIFY_REASONS) }),
      createAction('unknown', { reason: createEnum(UNKNOWN_REASONS) }),
    ],
  },
});

function createAction(
  type: AssistantAction['type'],
  properties: Record<string, object>,
): object {
  return createObject({ type: createEnum([type]), ...properties });
}

function createObject(properties: Record<string, object>): object {
  return {
    type: 'object',
    properties,
    required: Object.keys(properties),
    additionalProperties: false,
  };
}

function createEnum(values: readonly string[]): object {
  return { type: 'string', enum: values };
}

function allowNull(schema: object): object {
  return { anyOf: [schema, { type: 'null' }] };
}
