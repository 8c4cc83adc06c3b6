import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';

export const CapDialog = ({ shortfall, onSavePaused, onCancel }) => {
  const { t } = useTranslation();
  return (
    <Dialog
      icon="bellOff"
      title={t('cap.title')}
      text={t('cap.text', shortfall)}
      confirmLabel={t('cap.confirm')}
      cancelLabel={t('cap.cancel')}
      onConfirm={onSavePaused}
      onCancel={onCancel}
    />
  );
};
