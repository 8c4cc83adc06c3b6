import { useField } from 'react-final-form';
import { t } from '../../localization/i18n';

const FOLLOWED = { value: true, error: true, modified: true };
// Otherwise each change would run every other field's rule too.
const ONLY_ITSELF = [];
// The default turns an empty string into no value at all.
const asItIs = value => value;

/** A field's value, its setter, and its error once it has been touched. */
export const useEditorField = (name, validate) => {
  const { input, meta } = useField(name, {
    validate,
    validateFields: ONLY_ITSELF,
    subscription: FOLLOWED,
    parse: asItIs,
    format: asItIs,
    allowNull: true,
  });
  const showsError = meta.error && (meta.modified || input.value !== '');
  return {
    value: input.value,
    onChange: input.onChange,
    error: showsError ? t(`editor.errors.${meta.error}`) : undefined,
  };
};
