import { Alert } from 'react-native';

import { t } from '../../i18n/translate';
import type { Question } from './question';

export function confirm(question: Question): Promise<boolean> {
  return new Promise((answer) =>
    Alert.alert(
      question.title,
      question.message,
      [
        {
          text: question.cancelLabel ?? t('common.cancel'),
          style: 'cancel',
          onPress: () => answer(false),
        },
        {
          text: question.confirmLabel,
          style: question.destructive ? 'destructive' : 'default',
          onPress: () => answer(true),
        },
      ],
      { cancelable: true, onDismiss: () => answer(false) }
    )
  );
}
