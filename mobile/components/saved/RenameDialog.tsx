import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { colors, rounded, spacing, touchSize, typography } from '@/constants/theme';
import {
  labelLength,
  MAX_LABEL_LENGTH,
  renamePlace,
  type LabelProblem,
  type SavedPlace,
} from '@/lib/stores/savedPlaces';

export function RenameDialog({ place, onClose }: { place: SavedPlace; onClose: () => void }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(place.label);
  const [problem, setProblem] = useState<LabelProblem | null>(null);
  const save = () => {
    const refused = renamePlace(place, typed);
    setProblem(refused);
    if (!refused) onClose();
  };

  return (
    <Dialog
      title={t('pages.saved.renameTitle')}
      onClose={onClose}
      action={<Button label={t('pages.save')} onPress={save} />}
    >
      <View style={styles.label}>
        <Text variant="section" color={colors.soft}>
          {t('pages.saved.name')}
        </Text>
        <Text variant="caption" color={colors.soft}>
          {labelLength(typed)}/{MAX_LABEL_LENGTH}
        </Text>
      </View>
      <TextInput
        aria-label={t('pages.saved.name')}
        autoFocus
        selectTextOnFocus
        keyboardAppearance="dark"
        returnKeyType="done"
        submitBehavior="submit"
        selectionColor={colors.accent}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setProblem(null);
        }}
        onSubmitEditing={save}
        style={[styles.input, problem && styles.refused]}
      />
      {problem && (
        <Text role="alert" variant="caption" color={colors.error}>
          {t(`pages.saved.problem.${problem}`, { max: MAX_LABEL_LENGTH })}
        </Text>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', justifyContent: 'space-between' },
  input: {
    ...typography.body,
    ...rounded('tile'),
    minHeight: touchSize.standard,
    paddingHorizontal: spacing.between,
    color: colors.text,
    backgroundColor: colors.inset,
    borderWidth: 1,
    borderColor: colors.muted,
    outlineColor: colors.accent,
  },
  refused: { borderColor: colors.error },
});
