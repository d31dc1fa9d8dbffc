import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardSlice } from '@/components/ui/Card';
import { showPrompt } from '@/components/ui/ConfirmDialog';
import { FreshnessPill } from '@/components/ui/FreshnessPill';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { formatDateTime, formatMinutes } from '@/lib/format';
import { useSettings } from '@/lib/stores';
import { deleteTrip, type Trip } from '@/lib/stores/trips';
import { distanceWords } from '@/lib/wording/measures';

const COUNTS = ['lightsMet', 'greenPasses', 'redRiskWarnings'] as const;

export function TripCard({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const units = useSettings((settings) => settings.units);
  const date = formatDateTime(trip.startedAt);
  const minutes = (Date.parse(trip.endedAt) - Date.parse(trip.startedAt)) / 60_000;
  const summary = `${formatMinutes(minutes)} · ${distanceWords(trip.distanceKm * 1000, units)}`;
  const askToDelete = () =>
    showPrompt({
      title: t('pages.trips.deleteTitle'),
      body: `${date} · ${summary}`,
      action: { label: t('pages.delete'), run: () => deleteTrip(trip.id) },
    });

  return (
    <CardSlice first last>
      <Row
        title={date}
        details={[summary]}
        trailing={trip.simulated && <FreshnessPill freshness="demo" />}
        actions={
          <IconButton
            icon="trash-can-outline"
            label={t('pages.trips.delete', { date })}
            onPress={askToDelete}
          />
        }
      />
      <View style={styles.counts}>
        {COUNTS.map((name) => (
          <View
            key={name}
            accessible
            aria-label={`${t(`pages.trips.${name}`)}: ${trip[name]}`}
            style={styles.count}
          >
            <Text variant="header">{trip[name]}</Text>
            <Text variant="caption" color={colors.muted}>
              {t(`pages.trips.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  counts: {
    flexDirection: 'row',
    gap: spacing.tight,
    paddingHorizontal: spacing.edge,
    paddingBottom: spacing.edge,
  },
  count: { flex: 1, gap: spacing.hair },
});
