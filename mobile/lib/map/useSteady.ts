import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

/** The same object for as long as the value's content is the same. */
export function useSteady<Value extends object>(value: Value) {
  const [kept, keep] = useState(value);
  const steady = replaceEqualDeep(kept, value);
  if (steady !== kept) keep(steady);
  return steady;
}
