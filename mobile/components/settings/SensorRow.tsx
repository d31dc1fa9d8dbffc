import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { askForSensor } from '@/lib/device/permissions';
import { locationProblem, useDrive, type DriveSnapshot } from '@/lib/drive/driveStore';

/** The core knows only that no readings come. The device may know why. */
function sensorState(drive: DriveSnapshot) {
  const { guidance, sensorPermission } = drive;
  if (guidance.sensor !== 'noReadings') return guidance.sensor;
  if (locationProblem(drive)) return 'noLocation';
  return sensorPermission === 'granted' ? 'noReadings' : sensorPermission;
}

/** Says whether braking is read from the accelerometer, and if not, why and what to do. */
export function SensorRow() {
  const { t } = useTranslation();
  const state = useDrive(sensorState);
  return (
    <Row
      leading={<IconTile icon="axis-arrow" />}
      title={t(state === 'inUse' ? 'device.sensor.inUse' : 'device.sensor.notInUse')}
      details={[t(`device.sensor.about.${state}`)]}
      onPress={state === 'prompt' ? askForSensor : undefined}
    />
  );
}
