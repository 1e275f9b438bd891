import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { t } from '../i18n/translate';
import { IconButton } from './IconButton';

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-back"
      spokenLabel={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}
