import { approachesFor, isReserved, LATE_AFTER_MS, normalBearing, type Approach } from '@tla/core';
import { format } from 'date-fns/format';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { SignalHead } from '@/components/drive/card/SignalHead';
import { CardSlice } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, signalColor, spacing } from '@/constants/theme';
import { useDrive } from '@/lib/drive/driveStore';
import { signalView, watchCrossings } from '@/lib/drive/loop';
import { useCrossings } from '@/lib/queries';
import { useSettings } from '@/lib/stores';
import { crossingName, movementWords } from '@/lib/wording/card';
import { limitIn, speedWords } from '@/lib/wording/measures';
import { Sheet } from './Sheet';

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

function ApproachRow({ approach }: { approach: Approach }) {
  const { t } = useTranslation();
  const units = useSettings((settings) => settings.units);
  const { phase, countdownS, countdownStale, giveWay } = useDrive(
    useShallow(() => ({ ...signalView([approach]), ageMs: null })),
  );
  const point = COMPASS[Math.round(normalBearing(approach.bearingDeg) / 45) % COMPASS.length]!;
  const limit = speedWords(limitIn(units, approach.speedLimitKmh), units);
  return (
    <Row
      leading={
        <View style={{ transform: [{ rotate: `${approach.bearingDeg}deg` }] }}>
          <Icon name="arrow-up" size={24} color={colors.soft} />
        </View>
      }
      title={t(`drive.detail.heading.${point}`)}
      details={[
        approach.movements && movementWords(approach.movements),
        isReserved(approach)
          ? approach.vehicles.map((vehicle) => t(`drive.detail.reservedFor.${vehicle}`)).join(' · ')
          : null,
        t('drive.spoken.limit', { speed: limit }),
      ]}
      trailing={
        <>
          <View style={styles.state}>
            <Text variant="header" color={signalColor(giveWay ? 'amber' : phase, countdownStale)}>
              {giveWay ? t('drive.silence.giveWay.words') : t(`drive.phase.${phase}`)}
            </Text>
            {countdownS !== null && (
              <Text
                variant="header"
                color={countdownStale ? colors.muted : colors.text}
                style={styles.figure}
              >
                {t('drive.seconds', { seconds: countdownS })}
              </Text>
            )}
          </View>
          <SignalHead phase={phase} giveWay={giveWay} delayed={countdownStale} lampSize={11} />
        </>
      }
    />
  );
}

/** When the newest of these signals was observed, and whether all that show a colour are on time. */
function heardFrom(approaches: Approach[]) {
  const signals = approaches.map((approach) => signalView([approach]));
  const ageMs = Math.min(...signals.map((signal) => signal.ageMs ?? Infinity));
  const lit = signals.filter((signal) => signal.phase !== 'unknown' || signal.giveWay);
  return {
    time: ageMs === Infinity ? null : format(Date.now() - ageMs, 'HH:mm:ss'),
    live: lit.length > 0 && lit.every((signal) => (signal.ageMs ?? Infinity) <= LATE_AFTER_MS),
  };
}

export function CrossingDetail({ id }: { id: string }) {
  const { t } = useTranslation();
  const crossings = useCrossings();
  const vehicle = useSettings((settings) => settings.vehicle);
  const crossing = crossings.items.find((one) => one.id === id);
  const covered = crossing?.centralized ? crossing : undefined;
  const approaches = covered ? approachesFor(covered, vehicle) : [];
  const { time, live } = useDrive(useShallow(() => heardFrom(approaches)));
  const whyNoData = crossings.unreachable ? 'offline' : 'noData';

  useEffect(() => {
    if (!covered) return;
    watchCrossings('detail', [covered.id]);
    return () => watchCrossings('detail', null);
  }, [covered]);

  return (
    <Sheet
      title={crossing && crossingName(crossing)}
      source={crossings}
      freshness={time === null ? null : live ? 'fresh' : 'stale'}
      caption={time && t('drive.detail.updated', { time })}
    >
      {crossing && time === null && (
        <CardSlice first last>
          <Row
            leading={<SignalHead phase="unknown" giveWay={false} lampSize={11} />}
            title={t('drive.detail.notAvailable')}
            details={[
              t(covered ? `drive.silence.${whyNoData}.words` : 'drive.detail.uncoveredWhy'),
            ]}
          />
        </CardSlice>
      )}
      {time !== null && (
        <View>
          {approaches.map((approach, index) => (
            <CardSlice key={approach.id} first={index === 0} last={index === approaches.length - 1}>
              <ApproachRow approach={approach} />
            </CardSlice>
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'flex-end', gap: spacing.hair },
  figure: { fontVariant: ['tabular-nums'] },
});
