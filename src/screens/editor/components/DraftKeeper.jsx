import { useEffect } from 'react';
import { useForm } from 'react-final-form';
import { useStores } from '../../../context/StoresContext';
import { sameFormValues } from '../../../rules/drafts';
import { LeaveGuard } from '../../components/LeaveGuard';
import { useFormSelection } from '../useFormSelection';

/** Keeps unsaved changes on disk, and asks before they are dropped. */
export const DraftKeeper = ({ draft, original, isSaved }) => {
  const form = useForm();
  const { drafts } = useStores();
  const isChanged = useFormSelection(
    ({ values }) => !sameFormValues(original, values),
  );

  useEffect(
    () =>
      form.subscribe(
        ({ values }) =>
          isSaved.current || sameFormValues(original, values)
            ? drafts.discard(draft.id)
            : drafts.keep({ ...draft, values }),
        { values: true },
      ),
    [form, drafts, draft, original, isSaved],
  );

  return (
    <LeaveGuard
      isChanged={isChanged}
      isSaved={isSaved}
      onDiscard={() => drafts.discard(draft.id)}
    />
  );
};
