import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Hint } from '../../../components/Label';
import { useFormSelection } from '../useFormSelection';

const FIELDS = ['title', 'message', 'weekdays'];

export const SaveBar = ({ onSave }) => {
  const { t } = useTranslation();
  const list = useFormSelection(({ errors }) =>
    FIELDS.filter(name => errors[name])
      .map(name => t(`editor.missing.${errors[name]}`))
      .join(t('editor.and')),
  );
  const needs = list ? t('editor.needs', { list }) : undefined;
  return (
    <>
      {needs && (
        <Hint size="caps" className="text-center">
          {needs}
        </Hint>
      )}
      <Button
        label={t('common.save')}
        accessibilityHint={needs}
        disabled={Boolean(needs)}
        onPress={onSave}
      />
    </>
  );
};
