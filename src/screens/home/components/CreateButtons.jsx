import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';

export const CreateButtons = ({ onChosen }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = screen => () => {
    onChosen?.();
    navigation.navigate(screen);
  };
  return (
    <>
      <Button
        label={t('home.template')}
        icon="templates"
        onPress={open('Templates')}
      />
      <Button
        label={t('home.blank')}
        icon="edit"
        kind="tinted"
        onPress={open('Editor')}
      />
    </>
  );
};
