import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { LinkRow } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { useStores } from '../../../context/StoresContext';
import { useAttempt } from '../../hooks/useAttempt';

const WAYS = [
  { name: 'template', icon: 'templates', screen: 'Templates' },
  { name: 'blank', icon: 'edit', screen: 'Editor' },
];

export const AddButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { routines } = useStores();
  const [isChoosing, setChoosing] = useState(false);

  const add = () => {
    routines.requireCanAdd();
    setChoosing(true);
  };
  const go = screen => {
    setChoosing(false);
    navigation.navigate(screen);
  };

  return (
    <View>
      <View className="absolute bottom-4 right-4 rounded-full bg-card p-[3px]">
        <IconButton
          name={t('home.add')}
          icon="add"
          kind="primary"
          size={60}
          onPress={() => attempt(add)}
        />
      </View>
      {isChoosing && (
        <Sheet title={t('home.addTitle')} onClose={() => setChoosing(false)}>
          {WAYS.map(({ name, icon, screen }) => (
            <LinkRow
              key={name}
              icon={icon}
              name={t(`home.${name}`)}
              title={t(`home.${name}`)}
              detail={t(`home.${name}Detail`)}
              onPress={() => go(screen)}
            />
          ))}
        </Sheet>
      )}
    </View>
  );
};
