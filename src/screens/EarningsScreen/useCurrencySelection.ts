import { useState } from 'react';

import { useCurrentUser } from '@/auth';
import { isPositiveAmount } from '@/utils/money';

type CurrencyBalance = { currency: string; [part: string]: string };

export interface CurrencySelection {
  currency: string;
  currencies: string[];
  selectCurrency: (currency: string) => void;
}

function hasAmount(balance: CurrencyBalance): boolean {
  return Object.entries(balance).some(
    ([key, value]) => key !== 'currency' && isPositiveAmount(value),
  );
}

/** Starts on the only currency with a balance, or else on the user's, and offers the others. */
export function useCurrencySelection(balances: CurrencyBalance[]): CurrencySelection {
  const userCurrency = useCurrentUser().currency;
  const [selectedCurrency, selectCurrency] = useState<string>();

  const heldCurrencies = balances.filter(hasAmount).map((balance) => balance.currency);
  const currencies =
    heldCurrencies.length === 1 ? heldCurrencies : [...new Set([userCurrency, ...heldCurrencies])];
  const currency =
    currencies.find((code) => code === selectedCurrency) ?? currencies[0] ?? userCurrency;

  return { currency, currencies, selectCurrency };
}
