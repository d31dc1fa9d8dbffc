import { showPrompt } from '@/components/ui/ConfirmDialog';
import { i18n } from '@/lib/i18n';
import { deletePlace, type SavedPlace } from '@/lib/stores/savedPlaces';

export const askToDeletePlace = ({ id, label }: SavedPlace) =>
  showPrompt({
    title: i18n.t('pages.saved.deleteTitle'),
    body: label,
    action: { label: i18n.t('pages.delete'), run: () => deletePlace(id) },
  });
