import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useLocked } from '@/components/drive/modes';
import { colors, rounded, spacing } from '@/constants/theme';
import { Button } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  /** The button that goes ahead. Without one, the dialog only informs. */
  action?: ReactNode;
  children: ReactNode;
}

/** A system alert cannot be closed by the app, and this must leave when the car moves off. */
export function Dialog({ title, onClose, action, children }: Props) {
  const { t } = useTranslation();
  const locked = useLocked();
  useEffect(() => {
    if (locked) onClose();
  }, [locked, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <View testID="dialog" style={styles.dialog}>
            <Text variant="header" role="heading">
              {title}
            </Text>
            {children}
            <View style={styles.buttons}>
              {action}
              <Button
                tone="quiet"
                label={t(action ? 'pages.cancel' : 'pages.ok')}
                onPress={onClose}
              />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.edge },
  dialog: {
    ...rounded('sheet'),
    width: '100%',
    maxWidth: 400,
    gap: spacing.between,
    padding: spacing.group,
    backgroundColor: colors.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  buttons: { gap: spacing.tight, marginTop: spacing.hair },
});
