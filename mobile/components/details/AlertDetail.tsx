import { useTranslation } from 'react-i18next';
import { IncidentRow } from '@/components/info/IncidentRow';
import { CardSlice } from '@/components/ui/Card';
import { useAlerts } from '@/lib/queries';
import { Sheet } from './Sheet';

export function AlertDetail({ id }: { id: string }) {
  const { t } = useTranslation();
  const alerts = useAlerts();
  const alert = alerts.items.find((one) => one.id === id);
  return (
    <Sheet title={alert && t(`drive.alert.${alert.kind}`)} source={alerts}>
      {alert && (
        <CardSlice first last>
          <IncidentRow alert={alert} />
        </CardSlice>
      )}
    </Sheet>
  );
}
