import {
  type Field as SchemaField,
  MAX_FILTER_TEXT,
  straightensQuotes,
  type ValueProblem,
} from '@midwatch/core';
import { Field, Pill, PillRow, Text } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { problemText, t, valueHint } from '../strings';

interface ValueFieldProps {
  field: SchemaField;
  text: string;
  problem?: ValueProblem;
  onChange: (text: string) => void;
  onSubmit: () => void;
}

const BOOLEANS = ['true', 'false'];
const TYPED_IN_DIGITS = ['integer', 'float', 'datetime'];

export function ValueField({
  field,
  text,
  problem,
  onChange,
  onSubmit,
}: ValueFieldProps): ReactNode {
  const offers = field.type === 'boolean' ? BOOLEANS : field.elements;
  return (
    <Field
      label={t('value')}
      placeholder={valueHint(field.type)}
      value={text}
      error={problem && problemText(problem, { limit: MAX_FILTER_TEXT })}
      // The number pads of iOS have no minus sign.
      keyboardType={TYPED_IN_DIGITS.includes(field.type) ? 'numbers-and-punctuation' : 'default'}
      enterKeyHint="search"
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
    >
      {field.type === 'string' && straightensQuotes(text) && (
        <Text variant="caption" paddingBottom="xs">
          {t('straightened')}
        </Text>
      )}
      {offers && (
        <PillRow>
          {offers.map((offer) => {
            // In quotes, an element is taken exactly as it is.
            const exact = field.elements ? JSON.stringify(offer) : offer;
            return (
              <Pill
                key={offer}
                label={offer}
                selected={text === exact}
                onPress={() => onChange(exact)}
              />
            );
          })}
        </PillRow>
      )}
    </Field>
  );
}
