import type { ReactElement } from 'react';

import { useFormatters } from '@/i18n';

import { AnimatedValue } from './AnimatedValue';
import type { TextProps } from './Text';

interface MoneyTextProps extends Omit<TextProps, 'children'> {
  /** A decimal string in major units. */
  amount: string;
  currency: string;
}

export function MoneyText({ amount, currency, ...textProps }: MoneyTextProps): ReactElement {
  const { formatMoney } = useFormatters();
  return <AnimatedValue variant="row" {...textProps} value={formatMoney(amount, currency)} />;
}
