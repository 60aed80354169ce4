import { useState } from 'react';

import { useToday } from '@/hooks/useToday';
import { dateField, plusMonths } from '@sprout/core';

export interface DateRange {
  from: string;
  to: string;
  setFrom: (date: string) => void;
  setTo: (date: string) => void;
  /** An end that is empty or half typed sets no bound. */
  bounds: { from?: string; to?: string };
}

/** The past year, until it is changed. */
export function useDateRange(): DateRange {
  const today = useToday();
  const [from, setFrom] = useState(plusMonths(today, -12));
  const [to, setTo] = useState(today);
  const bounds = { from: dateField.safeParse(from).data, to: dateField.safeParse(to).data };
  return { from, to, setFrom, setTo, bounds };
}
