import type { ReactNode } from 'react';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  /** Shown below the label in a RadioGroup. */
  description?: string;
  /** Shown before the label in an OptionSheet. */
  leading?: ReactNode;
}

/** The props of a control that selects one of several options. */
export interface SelectionProps<Value> {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}
