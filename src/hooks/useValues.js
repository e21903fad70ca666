import { useState } from 'react';

/** A form's values, and whether they differ from the `saved` ones that it opened on. */
export function useValues(saved, draft) {
  const [start] = useState(saved);
  const names = Object.keys(start);
  const [values, setValues] = useState(() =>
    Object.fromEntries(names.map((name) => [name, draft?.[name] ?? start[name]])),
  );

  return {
    values,
    isChanged: names.some((name) => values[name] !== start[name]),
    change: (name, value) => setValues((current) => ({ ...current, [name]: value })),
    reset: () => setValues(start),
  };
}
