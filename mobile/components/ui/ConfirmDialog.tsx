import { create } from 'zustand';
import { colors } from '@/constants/theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface Prompt {
  title: string;
  body: string;
  action?: { label: string; run: () => void; tone?: 'main' };
}

const usePrompt = create<{ prompt: Prompt | null }>(() => ({ prompt: null }));

/** Asks before an action, which is drawn as destructive unless told otherwise, or only informs. */
export const showPrompt = (prompt: Prompt) => usePrompt.setState({ prompt });

const close = () => usePrompt.setState({ prompt: null });

export function ConfirmDialog() {
  const { prompt } = usePrompt();
  if (!prompt) return null;
  const { title, body, action } = prompt;
  const goAhead = () => {
    close();
    action?.run();
  };
  return (
    <Dialog
      title={title}
      onClose={close}
      action={
        action && <Button tone={action.tone ?? 'danger'} label={action.label} onPress={goAhead} />
      }
    >
      <Text color={colors.soft}>{body}</Text>
    </Dialog>
  );
}
