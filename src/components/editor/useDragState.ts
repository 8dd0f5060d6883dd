import { useRef } from 'react';

/** Holds a value from the start of a drag to its end. React state would miss the moves that arrive before a render. */
export function useDragState<Value>() {
  const valueRef = useRef<Value>(undefined);
  return {
    getValue: () => valueRef.current,
    setValue(value: Value | undefined) {
      valueRef.current = value;
    },
  };
}
