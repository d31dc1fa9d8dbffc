import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { showPrompt } from '@/components/ui/ConfirmDialog';
import { spacing, touchSize } from '@/constants/theme';
import { endDemoDrive, startDemoDrive } from '@/lib/demo';
import { useSoundBlocked } from '@/lib/device/soundBlocked';
import { useDrive } from '@/lib/drive/driveStore';
import { stopBackgroundGuidance } from '@/lib/drive/loop';
import { inCity } from '@/lib/map/camera';
import { returnToVehicle, useMapFocus } from '@/lib/map/focus';
import { changeSettings, useSettings } from '@/lib/stores';
import { CardScale } from './card/CardText';
import { useLocked } from './modes';
import { RoundButton } from './RoundButton';

export function MuteButton({ large }: { large: boolean }) {
  const { t } = useTranslation();
  const scale = useContext(CardScale);
  const muted = useSettings((settings) => settings.muted);
  const blocked = useSoundBlocked() && !muted;
  const silent = muted || blocked;
  return (
    <RoundButton
      icon={silent ? 'volume-off' : 'volume-high'}
      label={blocked ? t('drive.tapForSound') : t(muted ? 'drive.unmute' : 'drive.mute')}
      onPress={() => changeSettings({ muted: !silent })}
      size={large ? touchSize.driving * scale : touchSize.standard}
      filled={silent}
      worded={blocked}
    />
  );
}

export function EndDemoButton() {
  const { t } = useTranslation();
  const running = useDrive((drive) => drive.demoRunning);
  return (
    running && <Button tone="quiet" icon="stop" label={t('drive.endDemo')} onPress={endDemoDrive} />
  );
}

export function StartDemoButton() {
  const { t } = useTranslation();
  const offered = useDrive((drive) => drive.demoAvailable && !drive.demoRunning);
  return offered && <Button icon="play" label={t('drive.startDemo')} onPress={startDemoDrive} />;
}

function RecentreButton() {
  const { t } = useTranslation();
  function recentre() {
    returnToVehicle();
    const { position, crossing } = useDrive.getState().guidance;
    if (!position || crossing || inCity(position)) return;
    showPrompt({ title: t('drive.outside.title'), body: t('drive.outside.body') });
  }
  return <RoundButton icon="crosshairs-gps" label={t('drive.recentre')} onPress={recentre} />;
}

/** Buttons at the lower right of the map, in as many rows as they need. */
export const ButtonRow = ({ children }: { children: ReactNode }) => (
  <View style={styles.row}>{children}</View>
);

interface Props {
  guiding: boolean;
  /** Absent while the card must stay. */
  onPutCardAway?: () => void;
}

/** The controls along the foot of the map. At speed, mute is the only one left. */
export function MapButtons({ guiding, onPutCardAway }: Props) {
  const { t } = useTranslation();
  const locked = useLocked();
  const backgroundRunning = useDrive((drive) => drive.backgroundRunning);
  const lookingAway = useMapFocus((focus) => focus.kind !== 'vehicle');

  return (
    <ButtonRow>
      {!locked && backgroundRunning && (
        <Button
          tone="quiet"
          icon="power"
          label={t('drive.stopBackground')}
          onPress={() => void stopBackgroundGuidance()}
        />
      )}
      <StartDemoButton />
      <ButtonRow>
        {onPutCardAway && (
          <RoundButton icon="chevron-down" label={t('drive.hideCard')} onPress={onPutCardAway} />
        )}
        {!locked && (!guiding || lookingAway) && <RecentreButton />}
        <MuteButton large={guiding} />
      </ButtonRow>
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.tight,
    maxWidth: '100%',
    pointerEvents: 'box-none',
  },
});
