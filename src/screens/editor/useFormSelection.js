import { useCallback, useSyncExternalStore } from 'react';
import { useForm } from 'react-final-form';

const FOLLOWED = { values: true, errors: true };

/** Renders again only when what `select` takes from the form's state changes. */
export const useFormSelection = select => {
  const form = useForm();
  const subscribe = useCallback(
    listener => form.subscribe(listener, FOLLOWED),
    [form],
  );
  return useSyncExternalStore(subscribe, () => select(form.getState()));
};
